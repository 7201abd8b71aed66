"use client";

import type { Guest } from "@houselights/core/guests/schemas";
import { may, type StaffRole } from "@houselights/core/venues/permissions";
import { Command } from "cmdk";
import { Search, User } from "lucide-react";
import { useRouter } from "next/navigation";
import { Dialog } from "radix-ui";
import { type ReactNode, useEffect, useState } from "react";
import { searchGuestsAction } from "@/actions/guests";
import { callAction } from "@/components/ui/use-action";
import { destinationsFor } from "./navigation";

const GROUP_STYLES =
  "**:[[cmdk-group-heading]]:p-x2 **:[[cmdk-group-heading]]:t2-bold **:[[cmdk-group-heading]]:text-fg-neutral-muted";
const ITEM_STYLES =
  "flex h-11 cursor-pointer items-center gap-x3 rounded-r2 px-x2 t4-medium aria-selected:bg-bg-neutral-weak";

function useMatchingGuests(query: string): Guest[] {
  const [found, setFound] = useState<{ query: string; guests: Guest[] }>();
  useEffect(() => {
    if (!query) return undefined;
    const pause = setTimeout(async () => {
      const outcome = await callAction(searchGuestsAction, { q: query });
      setFound({ query, guests: outcome.ok ? outcome.value.items.slice(0, 8) : [] });
    }, 150);
    return (): void => clearTimeout(pause);
  }, [query]);
  return found?.query === query ? found.guests : [];
}

/** Ctrl-K: jumps to a page or a guest. */
export default function Finder({ role, onClose }: { role: StaffRole; onClose: () => void }): ReactNode {
  const router = useRouter();
  const [typed, setTyped] = useState("");
  const query = typed.trim();
  const guests = useMatchingGuests(may(role, "guests.manage") ? query : "");
  const pages = destinationsFor(role).filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()));

  function open(href: string): void {
    onClose();
    router.push(href);
  }

  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-40 bg-bg-overlay px-x4 pt-[12vh]">
          <Dialog.Content
            aria-describedby={undefined}
            className="mx-auto max-w-xl rounded-r4 bg-bg-layer-floating shadow-s3"
          >
            <Dialog.Title className="sr-only">Search</Dialog.Title>
            <Command label="Find a page or guest" shouldFilter={false}>
              <div className="flex items-center gap-x3 border-b px-x4">
                <Search className="size-4.5 text-fg-neutral-muted" />
                <Command.Input
                  value={typed}
                  onValueChange={setTyped}
                  maxLength={120}
                  placeholder="Find a page or guest"
                  className="h-14 min-w-0 grow t5-regular outline-none"
                />
              </div>
              <Command.List className="max-h-[55vh] overflow-y-auto p-x2">
                <Command.Empty className="p-x6 text-center text-fg-neutral-muted">
                  Nothing found yet. Try a name, email or member number.
                </Command.Empty>
                {pages.length > 0 && (
                  <Command.Group heading="Pages" className={GROUP_STYLES}>
                    {pages.map(({ href, label, icon: Icon }) => (
                      <Command.Item key={href} value={href} onSelect={open} className={ITEM_STYLES}>
                        <Icon className="size-4.5 text-fg-neutral-muted" /> {label}
                      </Command.Item>
                    ))}
                  </Command.Group>
                )}
                {guests.length > 0 && (
                  <Command.Group heading="Guests" className={GROUP_STYLES}>
                    {guests.map(({ id, name, email, phone, memberNumber }) => (
                      <Command.Item key={id} value={`/dashboard/guests/${id}`} onSelect={open} className={ITEM_STYLES}>
                        <User className="size-4.5 shrink-0 text-fg-neutral-muted" />
                        <span className="truncate">{name}</span>
                        <span className="ml-auto truncate t3-regular text-fg-neutral-muted">
                          {email ?? phone ?? memberNumber}
                        </span>
                      </Command.Item>
                    ))}
                  </Command.Group>
                )}
              </Command.List>
            </Command>
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
