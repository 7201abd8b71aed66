import { zodResolver } from "@hookform/resolvers/zod";
import { newcomerSchema } from "@houselights/core/guests/registration-schemas";
import { datePatternOf, readTypedDate } from "@houselights/core/venues/typed-dates";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { z } from "zod";
import { FormBox } from "~/design/form-box";
import { Card, Pair, Panes } from "~/design/surfaces";
import { useConfig } from "~/lib/tablet";
import { phoneInput } from "../phone-input";
import { TermsCard } from "../terms/terms-card";
import { useVisit, useVisitState } from "../use-visit";
import type { StepNamed } from "../visit/steps";

type Typed = Record<"name" | "email" | "phone" | "dateOfBirth", string>;

function RegisterForm({ typed: { email = "", phone = "" } }: StepNamed<"register">): ReactNode {
  const visit = useVisit();
  const { country } = useConfig().region;
  const datePattern = datePatternOf(country);
  const withIsoDate = (typed: Typed): Typed => ({ ...typed, dateOfBirth: readTypedDate(typed.dateOfBirth, country) });
  const form = useForm({
    resolver: zodResolver(z.preprocess(withIsoDate, newcomerSchema)),
    defaultValues: { name: "", email, phone, dateOfBirth: "" },
  });

  return (
    <FormProvider {...form}>
      <Panes>
        <Card title="Your details">
          <FormBox name="name" next="email" label="Full name" autoCapitalize="words" />
          <FormBox name="email" next="phone" label="Email" keyboardType="email-address" autoCapitalize="none" />
          <Pair>
            <FormBox name="phone" next="dateOfBirth" label="Phone" {...phoneInput(country)} />
            <FormBox
              name="dateOfBirth"
              label="Date of birth (optional)"
              keyboardType="number-pad"
              placeholder={datePattern}
              mask={[...datePattern].map((character) => (character === "/" ? character : /\d/))}
            />
          </Pair>
        </Card>
        <TermsCard
          backLabel="Cancel"
          onBack={visit.reset}
          sendLabel="Submit"
          onAccept={(version) => form.handleSubmit((details) => visit.register(details, version))()}
        />
      </Panes>
    </FormProvider>
  );
}

export function RegisterScreen(): ReactNode {
  const step = useVisitState((visit) => visit.step);
  return step.name === "register" && <RegisterForm {...step} />;
}
