"use server";

import { checkInRequestSchema, rulingSchema } from "@houselights/core/checkins/schemas";
import { byIdSchema } from "@houselights/core/common/schemas";
import { newBookingSchema } from "@houselights/core/guests/booking-schemas";
import { deskSaleSchema, paymentSchema } from "@houselights/core/sales/order-schemas";
import { checkInGuest } from "@/lib/checkins/admit";
import { decideReferral } from "@/lib/checkins/referrals";
import { undoCheckIn } from "@/lib/checkins/undo";
import { addBooking, cancelBooking } from "@/lib/guests/bookings";
import { cancelOrder, payOrder, sellAtDesk } from "@/lib/sales/settle-order";
import { action } from "./support/define";

export const checkInGuestAction = action("desk.operate", checkInRequestSchema, checkInGuest);
export const decideReferralAction = action("desk.operate", rulingSchema, decideReferral);
export const undoCheckInAction = action("desk.operate", byIdSchema, undoCheckIn);
export const payOrderAction = action("desk.operate", paymentSchema, payOrder);
export const cancelOrderAction = action("desk.operate", byIdSchema, cancelOrder);
export const sellAtDeskAction = action("desk.operate", deskSaleSchema, sellAtDesk);
export const addBookingAction = action("desk.operate", newBookingSchema, addBooking);
export const cancelBookingAction = action("desk.operate", byIdSchema, cancelBooking);
