import { idSchema } from "@houselights/core/common/schemas";
import type { Metadata } from "next";
import { notFound } from "next/navigation";
import type { ReactNode } from "react";
import { z } from "zod";
import { staffWhoMay } from "@/actions/support/current-staff";
import { type PageInput, readPageInput } from "@/actions/support/page-input";
import { PageHeading } from "@/components/ui/page-heading";
import { listLeagues } from "@/lib/leagues/leagues";
import { ExportsPanel } from "./_components/exports-panel";
import { Importer } from "./_components/importer";

export const metadata: Metadata = { title: "Import and export" };

const querySchema = z.object({ league: idSchema.optional() });

export default async function DataPage(page: PageInput): Promise<ReactNode> {
  const staff = await staffWhoMay("data.transfer");
  const { league } = await readPageInput(querySchema, page);
  const leagues = (await listLeagues(staff)).items.map(({ id, name }) => ({ id, name }));
  if (league && !leagues.some(({ id }) => id === league)) notFound();
  return (
    <>
      <PageHeading
        title="Import and export"
        description="Bring in guests and fixtures from a spreadsheet, or take your data out."
      />
      <Importer key={`${staff.venue.id} ${league}`} leagues={leagues} leagueId={league}>
        <ExportsPanel />
      </Importer>
    </>
  );
}
