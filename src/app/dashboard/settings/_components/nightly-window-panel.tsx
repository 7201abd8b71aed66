import type { ReactNode } from "react";
import { setNightlyWindowAction } from "@/actions/screens";
import { ActionForm } from "@/components/ui/action-form";
import { FieldRow, TextField } from "@/components/ui/fields";
import { Panel } from "@/components/ui/panel";
import { readNightlyWindow } from "@/lib/screens/nightly-window";
import type { StaffActor } from "@/lib/venues/staff-sessions";

export async function NightlyWindowPanel({ staff }: { staff: StaffActor }): Promise<ReactNode> {
  return (
    <Panel
      title="Nightly update window"
      description="A screen installs an update when it is idle. Between these times an open ticket or a live match doesn't hold it back, so choose hours when you are closed."
    >
      <ActionForm
        action={setNightlyWindowAction}
        defaults={await readNightlyWindow(staff)}
        submitLabel="Set window"
        submitLook={{ look: "grey" }}
        done="Update window saved"
      >
        <FieldRow>
          <TextField type="time" name="start" label="From" />
          <TextField type="time" name="end" label="Until" />
        </FieldRow>
      </ActionForm>
    </Panel>
  );
}
