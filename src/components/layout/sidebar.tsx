"use client";

import { STAFF_ROLE_NAMES, type StaffRole } from "@houselights/core/venues/permissions";
import { clsx } from "clsx";
import { usePathname } from "next/navigation";
import { Fragment, type ReactNode } from "react";
import { Link } from "@/components/ui/link";
import { Mark } from "./mark";
import { destinationAt, destinationsFor } from "./navigation";
import { SignOutButton } from "./sign-out-button";
import { WaitingCount } from "./waiting-count";

export interface SidebarProps {
  viewer: { name: string; role: StaffRole; venueName: string };
  /** How many things wait on a page, by its address. */
  counts: Record<string, number>;
}

/** A laptop has no room for every page. Unlike scrollIntoView, this leaves where Tab starts from alone. */
function scrollListTo(link: HTMLElement | null): void {
  if (!link?.parentElement) return;
  const hidden = link.getBoundingClientRect().bottom - link.parentElement.getBoundingClientRect().bottom;
  if (hidden > 0) link.parentElement.scrollBy(0, hidden + link.clientHeight / 2);
}

export function Sidebar({ viewer, counts, onNavigate }: SidebarProps & { onNavigate?: () => void }): ReactNode {
  const current = destinationAt(usePathname());
  const destinations = destinationsFor(viewer.role);
  return (
    <div className="flex h-full w-60 flex-col border-r bg-bg-layer-fill">
      <div className="flex h-14 shrink-0 items-center gap-x2_5 px-x5">
        <Mark size={30} />
        <div className="min-w-0">
          <p className="truncate t4-bold">{viewer.venueName}</p>
          <p className="t2-regular text-fg-neutral-muted">Houselights</p>
        </div>
      </div>

      <nav aria-label="Main" className="grow overflow-y-auto px-x3 py-x2">
        {destinations.map(({ href, label, icon: Icon, group }, index) => (
          <Fragment key={href}>
            {group !== destinations[index - 1]?.group && (
              <p className="px-x2_5 pt-x4 pb-x1 t2-bold text-fg-neutral-muted">{group}</p>
            )}
            <Link
              ref={href === current?.href ? scrollListTo : undefined}
              href={href}
              onClick={onNavigate}
              aria-current={href === current?.href ? "page" : undefined}
              className={clsx(
                "flex h-9 items-center gap-x2_5 rounded-r2 px-x2_5 -outline-offset-2 pointer-coarse:h-11",
                href === current?.href
                  ? "bg-bg-neutral-weak-alpha-pressed t4-bold"
                  : "t4-medium text-fg-neutral-muted hover:bg-bg-neutral-weak-alpha",
              )}
            >
              <Icon className="size-4.5" />
              {label}
              <WaitingCount count={counts[href]} className="ml-auto" />
            </Link>
          </Fragment>
        ))}
      </nav>

      <div className="flex items-center gap-x1 border-t p-x2">
        <Link
          href="/dashboard/account"
          onClick={onNavigate}
          className="flex min-w-0 grow items-center gap-x2_5 rounded-r2 p-x2 hover:bg-bg-neutral-weak-alpha"
        >
          <span
            aria-hidden
            className="grid size-8 shrink-0 place-items-center rounded-full bg-bg-brand-weak-pressed t4-bold text-fg-brand-contrast uppercase"
          >
            {[...viewer.name][0]}
          </span>
          <span className="min-w-0">
            <span className="block truncate t4-bold">{viewer.name}</span>
            <span className="block t2-regular text-fg-neutral-muted">{STAFF_ROLE_NAMES[viewer.role]}</span>
          </span>
        </Link>
        <SignOutButton compact />
      </div>
    </div>
  );
}
