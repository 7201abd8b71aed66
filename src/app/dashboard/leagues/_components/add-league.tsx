"use client";

import { DEFAULT_RULES } from "@houselights/core/leagues/league-rules";
import { Plus } from "lucide-react";
import { useRouter } from "next/navigation";
import type { ReactNode } from "react";
import { createLeagueAction } from "@/actions/leagues";
import { FormDialog } from "@/components/ui/form-dialog";
import { LeagueFields } from "./league-fields";

export function AddLeague(): ReactNode {
  const router = useRouter();
  return (
    <FormDialog
      button={{ look: "brand", icon: <Plus />, children: "Add a league" }}
      title="Add a league"
      action={createLeagueAction}
      withNewId
      defaults={{ name: "", ...DEFAULT_RULES }}
      submitLabel="Add league"
      done="League added"
      onDone={({ id }) => router.push(`/dashboard/leagues/${id}?tab=teams`)}
    >
      <LeagueFields />
    </FormDialog>
  );
}
