import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { changeVenueDetailsAction, setStaffPinAction } from "@/actions/venues";
import { VenueFields } from "@/app/_components/venue-fields";
import { ActionForm } from "@/components/ui/action-form";
import { FormDialog } from "@/components/ui/form-dialog";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { readVenueSettings } from "@/lib/venues/settings";
import { StaffPinField } from "../_components/staff-pin-field";
import { ApiKeysPanel } from "./_components/api-keys-panel";
import { LogoPanel } from "./_components/logo-panel";
import { NightlyWindowPanel } from "./_components/nightly-window-panel";

export const metadata: Metadata = { title: "Settings" };

export default async function SettingsPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("venue.manage");
  const { hasStaffPin, currencyFixed, logoPath } = await readVenueSettings(staff);
  const { name, country, timeZone, currency } = staff.venue;
  return (
    <>
      <PageHeading title="Settings" description="Changes reach your screens at once." />
      <div className="grid items-start gap-x5 xl:grid-cols-2">
        <div className="grid min-w-0 gap-x5">
          <Panel title="Venue">
            <ActionForm
              action={changeVenueDetailsAction}
              defaults={{ name, country, timeZone, currency }}
              submitLabel="Save"
              done="Venue saved"
            >
              <VenueFields fixedCurrency={currencyFixed ? currency : undefined} />
            </ActionForm>
          </Panel>
          <NightlyWindowPanel staff={staff} />
        </div>
        <div className="grid min-w-0 gap-x5">
          <LogoPanel logoPath={logoPath} />
          <Panel
            title="Staff PIN"
            description={
              hasStaffPin
                ? "Unlocks the settings on a screen. It opens nothing here."
                : "Set one before you pair your first screen."
            }
            actions={
              <FormDialog
                button={{ children: hasStaffPin ? "Change PIN" : "Set PIN" }}
                title="Set the staff PIN"
                action={setStaffPinAction}
                defaults={{ pin: "" }}
                submitLabel="Save PIN"
                done="PIN saved"
              >
                <StaffPinField />
              </FormDialog>
            }
          />
          <ApiKeysPanel staff={staff} />
        </div>
      </div>
    </>
  );
}
