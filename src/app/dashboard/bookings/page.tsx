import { bookingDaySchema } from "@houselights/core/guests/booking-schemas";
import { shiftDate, startOfDate, venueDate } from "@houselights/core/venues/calendar";
import { formatDay, formatTime } from "@houselights/core/venues/formats";
import { CalendarDays, ChevronLeft, ChevronRight } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { cancelBookingAction } from "@/actions/desk";
import { staffWhoMay } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { RefreshOn } from "@/components/live/live-topics";
import { ActionButton } from "@/components/ui/action-button";
import { ButtonLink } from "@/components/ui/button";
import { Aside, DataTable } from "@/components/ui/data-table";
import { DateFilter } from "@/components/ui/date-filter";
import { EmptyHint } from "@/components/ui/empty-hint";
import { ListToolbar } from "@/components/ui/list-controls";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { type Booking, listBookings } from "@/lib/guests/bookings";
import { now } from "@/lib/runtime/runtime";
import { GuestLink } from "../_components/guest-link";
import { AddBooking } from "./_components/add-booking";

export const metadata: Metadata = { title: "Bookings" };

const STATE_TAGS: Record<Booking["state"], ReactNode> = {
  expected: <Tag tint="brand">Expected</Tag>,
  arrived: <Tag tint="positive">Arrived</Tag>,
  missed: <Tag tint="warning">Not used</Tag>,
  cancelled: <Tag>Cancelled</Tag>,
};

export default async function BookingsPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("desk.operate");
  const { venue } = staff;
  const { date = venueDate(now(), venue.timeZone) } = await readPageInput(bookingDaySchema, page);
  const bookings = await listBookings(staff, date);
  return (
    <>
      <RefreshOn topics={["arrivals"]} />
      <PageHeading title="Bookings" description="Booked guests can check in from 30 minutes before the start.">
        <AddBooking date={date} />
      </PageHeading>
      <ListToolbar>
        <ButtonLink href={`?date=${shiftDate(date, -1)}`} aria-label="The day before">
          <ChevronLeft />
        </ButtonLink>
        <DateFilter label="Day" date={date} />
        <ButtonLink href={`?date=${shiftDate(date, 1)}`} aria-label="The day after">
          <ChevronRight />
        </ButtonLink>
      </ListToolbar>
      <Panel flush title={formatDay(startOfDate(date, venue.timeZone), venue)} count={bookings.length}>
        <DataTable
          label="Bookings"
          rows={bookings}
          rowKey={({ id }) => id}
          empty={
            <EmptyHint
              icon={CalendarDays}
              title="No bookings on this day"
              hint="Add one here, or send them from your booking system with an API key."
            />
          }
          onPhone={["Guest", "Status", "Booking", "Actions"]}
          columns={[
            {
              heading: "Booking",
              cell: ({ label, startsAt, endsAt }) => (
                <>
                  <span className="wrap-anywhere">{label}</span>
                  <Aside>
                    {formatTime(startsAt, venue)} to {formatTime(endsAt, venue)}
                  </Aside>
                </>
              ),
            },
            { heading: "Guest", cell: ({ guest }) => <GuestLink {...guest} /> },
            { heading: "Status", cell: ({ state }) => STATE_TAGS[state] },
            {
              heading: "Actions",
              kind: "actions",
              cell: ({ id, label, guest, state }) =>
                state === "expected" && (
                  <ActionButton
                    size="small"
                    action={cancelBookingAction}
                    input={{ id }}
                    done="Booking cancelled"
                    confirm={{
                      title: `Cancel ${label} for ${guest.name}?`,
                      description: "It will no longer let them in.",
                      label: "Cancel booking",
                    }}
                  >
                    Cancel
                  </ActionButton>
                ),
            },
          ]}
        />
      </Panel>
    </>
  );
}
