import { byIdSchema } from "@houselights/core/common/schemas";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { orNotFound, type PageInput, readPageInput } from "@/actions/support/page-input";
import { PageHeading } from "@/components/ui/page-heading";
import { QrCode } from "@/components/ui/qr-code";
import { readGuest } from "@/lib/guests/guests";
import { readVenueSettings } from "@/lib/venues/settings";
import { PrintButton } from "./_components/print-button";

export const metadata: Metadata = { title: "QR card" };

export default async function GuestCardPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("guests.manage");
  const guest = await orNotFound(readGuest(staff, await readPageInput(byIdSchema, page)));
  const { logoPath } = await readVenueSettings(staff);
  return (
    <>
      <PageHeading
        title="QR card"
        description="It prints at the size of a bank card."
        back={{ href: `/dashboard/guests/${guest.id}`, label: "Guest" }}
      >
        <PrintButton />
      </PageHeading>
      <div className="flex h-[54mm] w-[85.6mm] items-center gap-x2 rounded-r3 border border-stroke-neutral-solid p-x4">
        <div className="flex h-full min-w-0 grow flex-col items-start">
          {logoPath && <img src={logoPath} alt="" className="mb-x1 h-9 object-contain object-left" />}
          <p className="line-clamp-2 t3-bold">{staff.venue.name}</p>
          <p className="mt-auto line-clamp-3 t5-bold wrap-anywhere">{guest.name}</p>
          {guest.memberNumber && (
            <p className="t2-regular wrap-anywhere text-fg-neutral-muted">Member {guest.memberNumber}</p>
          )}
        </div>
        <QrCode value={guest.qrCode} label="The guest's QR code" size={140} />
      </div>
    </>
  );
}
