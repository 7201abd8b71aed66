import { byIdSchema, idSchema } from "@houselights/core/common/schemas";
import { guestSearchSchema } from "@houselights/core/guests/schemas";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { orNotFound, type PageInput, readPageInput } from "@/actions/support/page-input";
import { PageHeading } from "@/components/ui/page-heading";
import { readGuest } from "@/lib/guests/guests";
import { DuplicatePicker } from "./_components/duplicate-picker";
import { MergePreview } from "./_components/merge-preview";

export const metadata: Metadata = { title: "Merge two records" };

const addressSchema = byIdSchema.extend({ q: guestSearchSchema.shape.q, duplicate: idSchema.optional() });

export default async function MergePage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("guests.erase");
  const { id, q, duplicate } = await readPageInput(addressSchema, page);
  const kept = await orNotFound(readGuest(staff, { id }));
  return (
    <>
      <PageHeading
        title="Merge two records"
        description="When one person has been entered twice, their passes, visits and orders can go on one record."
        back={{ href: `/dashboard/guests/${id}`, label: "Guest" }}
      />
      {duplicate && duplicate !== id ? (
        <MergePreview
          kept={kept}
          duplicate={await orNotFound(readGuest(staff, { id: duplicate }))}
          region={staff.venue}
        />
      ) : (
        <DuplicatePicker staff={staff} kept={kept} query={q} />
      )}
    </>
  );
}
