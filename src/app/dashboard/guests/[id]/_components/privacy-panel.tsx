import type { Guest } from "@houselights/core/guests/schemas";
import { may, type StaffRole } from "@houselights/core/venues/permissions";
import { Merge } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { EraseButton, ExportButton } from "./privacy-buttons";

export function PrivacyPanel({ guest: { id, name }, role }: { guest: Guest; role: StaffRole }): ReactNode {
  const mayErase = may(role, "guests.erase");
  return (
    <Panel title="This record" description={!mayErase && "An owner or manager can merge or erase it."}>
      <div className="grid gap-x2">
        <ExportButton id={id} />
        {mayErase && (
          <>
            <ButtonLink href={`/dashboard/guests/${id}/merge`}>
              <Merge /> Merge with a duplicate
            </ButtonLink>
            <EraseButton id={id} name={name} />
          </>
        )}
      </div>
    </Panel>
  );
}
