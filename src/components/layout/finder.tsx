"use client";

import { may, type StaffRole } from "@houselights/core/venues/permissions";
import { Command } from "cmdk";
import { CircleUser, Search, User } from "lucide-react";
import { useRouter } from "next/navigation";
import { Dialog } from "radix-ui";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useMatchingGuests } from "@/components/ui/use-matching-guests";
import { destinationsFor } from "./navigation";

const GROUP_STYLES =
  "**:[[cmdk-group-heading]]:p-x2 **:[[cmdk-group-heading]]:t2-bold **:[[cmdk-group-heading]]:text-fg-neutral-muted";
const ITEM_STYLES =
  "flex h-11 cursor-pointer items-center gap-x3 rounded-r2 px-x2 t4-medium aria-selected:bg-bg-neutral-weak";

const ACCOUNT_PAGE = { href: "/dashboard/account", label: "Your account", icon: CircleUser };

/** Ctrl-K: jumps to a page or a guest. */
export default function Finder({ role, onClose }: { role: StaffRole; onClose: () => void }): ReactNode {
  const router = useRouter();
  const [opener] = useState(() => document.activeElement);
  const [{ typed, entered }, setEntry] = useState({ typed: "", entered: false });
  const query = typed.trim();
  const findsGuests = may(role, "guests.manage");
  const prompt = findsGuests ? "Find a page or guest" : "Find a page";
  const guests = useMatchingGuests(findsGuests ? query : "");
  const pages = [...destinationsFor(role), ACCOUNT_PAGE].filter(({ label }) =>
    label.toLowerCase().includes(query.toLowerCase()),
  );

  function open(href: string): void {
    onClose();
    router.push(href);
  }

  // A card scanner presses Enter before the search has answered, so a single match is opened when it comes.
  const awaitedId = entered && guests?.length === 1 ? guests[0]?.id : undefined;
  const openAwaited = useEffectEvent(open);
  useEffect(() => {
    if (awaitedId) openAwaited(`/dashboard/guests/${awaitedId}`);
  }, [awaitedId]);

  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-40 bg-bg-overlay px-x4 pt-[12vh]">
          <Dialog.Content
            aria-describedby={undefined}
            onCloseAutoFocus={() => opener instanceof HTMLElement && opener.focus()}
            className="mx-auto max-w-xl rounded-r4 bg-bg-layer-floating shadow-s3"
          >
            <Dialog.Title className="sr-only">Search</Dialog.Title>
            <Command label={prompt} shouldFilter={false} vimBindings={false}>
              <div className="flex items-center gap-x3 border-b px-x4">
                <Search className="size-4.5 text-fg-neutral-muted" />
                <Command.Input
                  value={typed}
                  onValueChange={(text) => setEntry({ typed: text, entered: false })}
                  onKeyDown={({ key, nativeEvent }) =>
                    key === "Enter" && !nativeEvent.isComposing && setEntry({ typed, entered: true })
                  }
                  maxLength={120}
                  placeholder={prompt}
                  className="h-14 min-w-0 grow t5-regular outline-none"
                />
              </div>
              <Command.List className="max-h-[55vh] overflow-y-auto p-x2">
                <Command.Empty className="p-x6 text-center text-fg-neutral-muted">
                  {guests ? "Nothing matches that." : "Searching…"}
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
                {guests && guests.length > 0 && (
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
