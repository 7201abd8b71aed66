import type { Guest } from "@houselights/core/guests/schemas";
import { SearchX } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { ListToolbar, SearchBox } from "@/components/ui/list-controls";
import { Panel } from "@/components/ui/panel";
import { searchGuests } from "@/lib/guests/search";
import { listLookalikes } from "@/lib/privacy/merge";
import type { Actor } from "@/lib/venues/actor";
import { CONTACT_COLUMN, MEMBER_NUMBER_COLUMN } from "../../../_components/guest-columns";

interface DuplicatePickerProps {
  staff: Actor;
  kept: Guest;
  query: string | undefined;
}

export async function DuplicatePicker({ staff, kept, query }: DuplicatePickerProps): Promise<ReactNode> {
  const found: Guest[] = query ? (await searchGuests(staff, { q: query })).items : await listLookalikes(staff, kept);
  return (
    <>
      <ListToolbar>
        <SearchBox label="Find the other record" />
      </ListToolbar>
      <Panel
        flush
        title={`Which of these is also ${kept.name}?`}
        description={!query && "Guests with the same name, email or phone."}
      >
        <DataTable
          label="Possible duplicates"
          rows={found.filter(({ id }) => id !== kept.id)}
          rowKey={({ id }) => id}
          empty={
            <EmptyHint
              icon={SearchX}
              title="No other record found"
              hint="Search by name, email, phone or member number."
            />
          }
          columns={[
            { heading: "Name", cell: ({ name }) => <b className="block min-w-20 wrap-anywhere">{name}</b> },
            { ...CONTACT_COLUMN, minor: false },
            MEMBER_NUMBER_COLUMN,
            {
              heading: "Actions",
              kind: "actions",
              cell: ({ id }) => (
                <ButtonLink size="small" href={`/dashboard/guests/${kept.id}/merge?duplicate=${id}`}>
                  Compare
                </ButtonLink>
              ),
            },
          ]}
        />
      </Panel>
    </>
  );
}
