import { formatDate } from "@houselights/core/venues/formats";
import { KeyRound } from "lucide-react";
import type { ReactNode } from "react";
import { revokeApiKeyAction } from "@/actions/venues";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import type { Actor } from "@/lib/venues/actor";
import { listApiKeys } from "@/lib/venues/api-keys";
import { NewApiKey } from "./new-api-key";

export async function ApiKeysPanel({ staff }: { staff: Actor }): Promise<ReactNode> {
  const keys = await listApiKeys(staff);
  return (
    <Panel
      flush
      title="API keys"
      count={keys.length}
      description="For your own till, booking system or scripts."
      actions={<NewApiKey />}
    >
      <DataTable
        label="API keys"
        rows={keys}
        rowKey={({ id }) => id}
        empty={
          <EmptyHint
            icon={KeyRound}
            title="No keys"
            hint="Make one when another system needs to send guests, orders or scores."
          />
        }
        columns={[
          {
            heading: "Key",
            cell: ({ name, ending }) => (
              <>
                <b className="wrap-anywhere">{name}</b>
                <Aside>Ends in {ending}</Aside>
              </>
            ),
          },
          { heading: "Made", minor: true, cell: ({ createdAt }) => formatDate(createdAt, staff.venue) },
          {
            heading: "Actions",
            kind: "actions",
            cell: ({ id, name }) => (
              <ActionButton
                size="small"
                action={revokeApiKeyAction}
                input={{ id }}
                done="Key revoked"
                confirm={{
                  title: `Revoke “${name}”?`,
                  description: "Whatever uses this key stops working at once.",
                  label: "Revoke",
                }}
              >
                Revoke
              </ActionButton>
            ),
          },
        ]}
      />
    </Panel>
  );
}
