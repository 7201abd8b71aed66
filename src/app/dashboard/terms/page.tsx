import { formatDateTime } from "@houselights/core/venues/formats";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { publishTermsAction } from "@/actions/venues";
import { ActionForm } from "@/components/ui/action-form";
import { LongTextField } from "@/components/ui/fields";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { listTerms } from "@/lib/venues/terms";

export const metadata: Metadata = { title: "Terms" };

export default async function TermsPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("venue.manage");
  const versions = await listTerms(staff);
  return (
    <>
      <PageHeading title="Terms" description="What guests accept when they register at the kiosk." />
      <div className="grid grid-cols-1 items-start gap-x5 xl:grid-cols-[minmax(0,1fr)_23rem]">
        <Panel>
          <ActionForm
            action={publishTermsAction}
            defaults={{ body: versions[0]?.body }}
            submitLabel="Publish"
            done="Terms published"
          >
            <LongTextField
              name="body"
              label="Your terms"
              rows={16}
              hint="A change becomes a new version. Guests who accepted an older one still get in, and are offered the new one."
            />
          </ActionForm>
        </Panel>
        <Panel flush title="Versions" count={versions.length}>
          {versions.map(({ version, body, createdAt }) => (
            <details key={version} className="border-t">
              <summary className="cursor-pointer px-x5 py-x3 -outline-offset-2">
                <b>Version {version}</b>{" "}
                <span className="text-fg-neutral-muted">· {formatDateTime(createdAt, staff.venue)}</span>
              </summary>
              <p className="px-x5 pb-x4 whitespace-pre-wrap text-fg-neutral-muted">{body}</p>
            </details>
          ))}
        </Panel>
      </div>
    </>
  );
}
