"use client";

import { counted } from "@houselights/core/common/wording";
import { DEFAULT_THRESHOLDS } from "@houselights/core/kitchen/ticket-state";
import { Plus } from "lucide-react";
import { type ReactNode, useState } from "react";
import { changeStationAction, clearStationAction, createStationAction, removeStationAction } from "@/actions/stations";
import { ActionButton } from "@/components/ui/action-button";
import { CONTROL_STYLES, type FieldProps, FieldRow, Labelled, TextField } from "@/components/ui/fields";
import { useFieldValue } from "@/components/ui/form-context";
import { FormDialog } from "@/components/ui/form-dialog";
import type { StationLoad } from "@/lib/kitchen/station-loads";

/** Typed in minutes, held in seconds. */
function MinutesField(labels: FieldProps): ReactNode {
  const [seconds, setSeconds] = useFieldValue<number>(labels.name);
  const [typed, setTyped] = useState(String(Number((seconds / 60).toFixed(2))));

  function type(minutes: string): void {
    setTyped(minutes);
    setSeconds(Math.round(Number(minutes) * 60));
  }

  const input = { type: "number", inputMode: "decimal", step: "any", name: labels.name, value: typed } as const;
  return (
    <Labelled {...labels}>
      {(links) => (
        <input {...input} {...links} className={CONTROL_STYLES} onChange={({ target }) => type(target.value)} />
      )}
    </Labelled>
  );
}

const FIELDS = (
  <>
    <TextField name="name" label="Name" />
    <FieldRow>
      <MinutesField name="amberAfterSeconds" label="Amber from (minutes)" hint="The ticket says “Due”." />
      <MinutesField name="redAfterSeconds" label="Red after (minutes)" hint="The ticket says “Late”." />
    </FieldRow>
  </>
);

export function AddStation(): ReactNode {
  return (
    <FormDialog
      button={{ look: "brand", icon: <Plus />, children: "Add a station" }}
      title="Add a station"
      action={createStationAction}
      defaults={{ name: "", ...DEFAULT_THRESHOLDS }}
      withNewId
      submitLabel="Add station"
      done="Station added"
    >
      {FIELDS}
    </FormDialog>
  );
}

export function StationActions({ station }: { station: StationLoad }): ReactNode {
  const { id, name, openTickets } = station;
  const bumpAll = {
    title: `Bump ${counted(openTickets, "ticket")} at ${name}?`,
    description: "They leave its screens, and the till shows them as done.",
    label: "Bump all",
  };
  const removal = {
    title: `Remove ${name}?`,
    description: "Its screens go back to waiting for a role. Its past tickets stay in your reports.",
    label: "Remove",
  };
  return (
    <>
      {openTickets > 0 && (
        <ActionButton size="small" action={clearStationAction} input={{ id }} done="Tickets bumped" confirm={bumpAll}>
          Bump all
        </ActionButton>
      )}
      <FormDialog
        button={{ size: "small", children: "Edit" }}
        title={`Edit ${name}`}
        action={changeStationAction}
        defaults={station}
        submitLabel="Save"
        done="Station saved"
      >
        {FIELDS}
      </FormDialog>
      <ActionButton size="small" action={removeStationAction} input={{ id }} done="Station removed" confirm={removal}>
        Remove
      </ActionButton>
    </>
  );
}
