import { emailSchema, memberNumberSchema, phoneSchema } from "@houselights/core/guests/schemas";
import { type ReactNode, useState } from "react";
import { Button } from "~/design/button";
import { Card } from "~/design/surfaces";
import { Tabs } from "~/design/tabs";
import { TextBox } from "~/design/text-box";
import { useConfig, useIsOffline } from "~/lib/tablet";
import { phoneInput } from "../phone-input";
import { OneMoment, SeeDesk } from "../notices";
import { useVisit, useVisitState } from "../use-visit";
import { NewHere } from "./new-here";

const WAYS = [
  { by: "email", label: "Email", prompt: "Your email", schema: emailSchema, keyboardType: "email-address" },
  { by: "phone", label: "Phone", prompt: "Your phone number", schema: phoneSchema, keyboardType: "phone-pad" },
  // Imported member numbers can hold letters, so this keyboard starts on its digits but has the rest.
  {
    by: "memberNumber",
    label: "Member number",
    prompt: "Your member number",
    schema: memberNumberSchema,
    keyboardType: "numbers-and-punctuation",
  },
] as const;

function LookupForm(): ReactNode {
  const visit = useVisit();
  const { country } = useConfig().region;
  const [tapped, setTapped] = useState<(typeof WAYS)[number]>();
  const [entry, setEntry] = useState<{ typed: string; problem?: string }>({ typed: "" });
  const way = tapped ?? WAYS[0];

  function submit(): void {
    const parsed = way.schema.safeParse(entry.typed);
    if (parsed.success) void visit.identify({ [way.by]: parsed.data });
    else setEntry({ ...entry, problem: parsed.error.issues[0]?.message });
  }

  return (
    <>
      <Tabs
        tabs={WAYS}
        chosen={way}
        onChoose={(chosen) => {
          setTapped(chosen);
          if (chosen !== way) setEntry({ typed: "" });
        }}
      />
      <TextBox
        key={tapped?.by}
        label={way.prompt}
        value={entry.typed}
        problem={entry.problem}
        onChangeText={(typed) => setEntry({ typed })}
        onSubmitEditing={submit}
        autoFocus={tapped !== undefined}
        autoCapitalize="none"
        returnKeyType="go"
        keyboardType={way.keyboardType}
        {...(way.by === "phone" && phoneInput(country))}
        button={<Button look="brand" label="Check in" onPress={submit} />}
      />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { startRegistering } = useVisit();
  const serial = useVisitState((visit) => visit.serial);
  const busy = useVisitState((visit) => visit.busy);
  const isOffline = useIsOffline();
  if (busy || isOffline) return <Card>{busy ? <OneMoment /> : <SeeDesk />}</Card>;
  return (
    <Card title="Check in with your details">
      <LookupForm key={serial} />
      <NewHere onPress={startRegistering} />
    </Card>
  );
}
