"use client";

import type { Screen } from "@houselights/core/screens/schemas";
import { SCREEN_ROLE_NAMES, type ScreenRole } from "@houselights/core/venues/permissions";
import { type ReactNode, useState } from "react";
import { changeScreenAction } from "@/actions/screens";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { CheckboxField, ChoiceField } from "@/components/ui/choice-fields";
import { type Option, SelectField, TextField } from "@/components/ui/fields";
import { useFieldValue } from "@/components/ui/form-context";
import { FormModal } from "@/components/ui/form-dialog";
import { TextLink } from "@/components/ui/link";
import type { AssignmentChoices } from "@/lib/screens/screens";

interface ScreenFormProps {
  screen: Screen;
  choices: AssignmentChoices;
}

const ROLE_OPTIONS = [
  { value: "kiosk", label: SCREEN_ROLE_NAMES.kiosk, hint: "Guests check in, register and buy visits." },
  { value: "kitchen", label: SCREEN_ROLE_NAMES.kitchen, hint: "Cooks see and bump one station's tickets." },
  { value: "scoreboard", label: SCREEN_ROLE_NAMES.scoreboard, hint: "Live scores, results and league tables." },
];

const toOption = ({ id, name }: { id: string; name: string }): Option => ({ value: id, label: name });

function AssignmentField({ stations, leagues }: AssignmentChoices): ReactNode {
  const [role] = useFieldValue<ScreenRole>("role");
  if (role === "kitchen") {
    return stations.length > 0 ? (
      <SelectField name="stationId" label="Station" options={stations.map(toOption)} />
    ) : (
      <Callout>
        A kitchen display shows one station. <TextLink href="/dashboard/stations">Add a station</TextLink> first.
      </Callout>
    );
  }
  if (role !== "scoreboard") return null;
  return leagues.length > 0 ? (
    <ChoiceField several name="leagueIds" label="Leagues" options={leagues.map(toOption)} />
  ) : (
    <Callout>
      It will show your logo and the time until you <TextLink href="/dashboard/leagues">add a league</TextLink> and
      choose it here.
    </Callout>
  );
}

export function ScreenFormModal({
  screen,
  choices,
  ...modal
}: ScreenFormProps & { title: string; onClose: () => void }): ReactNode {
  return (
    <FormModal
      {...modal}
      action={changeScreenAction}
      defaults={{
        id: screen.deviceId,
        name: screen.name,
        role: screen.role === "unassigned" ? "kiosk" : screen.role,
        stationId: screen.stationId ?? choices.stations[0]?.id,
        leagueIds: screen.role === "scoreboard" ? screen.leagueIds : choices.leagues.map(({ id }) => id),
        soundOn: screen.soundOn,
      }}
      submitLabel="Save"
      done="Screen saved"
    >
      <TextField name="name" label="Name" hint="Where it stands, such as Front door." />
      <ChoiceField name="role" label="Role" options={ROLE_OPTIONS} />
      <AssignmentField {...choices} />
      <CheckboxField name="soundOn" label="Play sounds" />
    </FormModal>
  );
}

export function EditScreen(props: ScreenFormProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button size="small" aria-haspopup="dialog" onClick={() => setOpen(true)}>
        {props.screen.role === "unassigned" ? "Choose a role" : "Edit"}
      </Button>
      {open && <ScreenFormModal {...props} title={`Edit ${props.screen.name}`} onClose={() => setOpen(false)} />}
    </>
  );
}
