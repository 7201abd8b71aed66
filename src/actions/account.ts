"use server";

import { byIdSchema } from "@houselights/core/common/schemas";
import { invitedAccountSchema, linkTokenSchema, passwordResetSchema } from "@houselights/core/staff/schemas";
import { acceptInvitation, joinWithNewAccount } from "@/lib/staff/joining";
import { leaveVenue } from "@/lib/staff/members";
import { resetPassword } from "@/lib/staff/reset-links";
import { switchVenue } from "@/lib/staff/workplaces";
import { accountAction } from "./support/define";
import { linkAction } from "./support/link-action";

export const switchVenueAction = accountAction(byIdSchema, switchVenue);
export const leaveVenueAction = accountAction(byIdSchema, leaveVenue);
export const acceptInvitationAction = accountAction(linkTokenSchema, acceptInvitation);
export const joinWithNewAccountAction = linkAction(invitedAccountSchema, joinWithNewAccount);
export const resetPasswordAction = linkAction(passwordResetSchema, resetPassword);
