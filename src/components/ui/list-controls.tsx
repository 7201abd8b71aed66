"use client";

import { clsx } from "clsx";
import { ChevronRight, Search } from "lucide-react";
import { usePathname, useRouter, useSearchParams } from "next/navigation";
import { type ReactNode, useEffect, useRef } from "react";
import { ButtonLink } from "./button";
import { Link } from "./link";

/** A list's search, filters and page live in the address. Changing one of them returns to the first page. */
export function useListAddress(): (change: Record<string, string | undefined>) => string {
  const pathname = usePathname();
  const current = useSearchParams();
  return (change) => {
    const query = new URLSearchParams(current);
    for (const [name, value] of Object.entries({ cursor: undefined, ...change })) {
      if (value) query.set(name, value);
      else query.delete(name);
    }
    return query.size > 0 ? `${pathname}?${query}` : pathname;
  };
}

export function ListToolbar({ children }: { children: ReactNode }): ReactNode {
  return <div className="mb-x4 flex flex-wrap items-center gap-x3">{children}</div>;
}

export function SearchBox({ label }: { label: string }): ReactNode {
  const router = useRouter();
  const addressWith = useListAddress();
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => (): void => clearTimeout(pause.current), []);

  function search(q: string): void {
    clearTimeout(pause.current);
    pause.current = setTimeout(() => router.replace(addressWith({ q })), 200);
  }

  return (
    <label className="flex h-10 w-full items-center gap-x2 rounded-r2 bg-bg-neutral-weak px-x3 outline-bg-brand-solid focus-within:outline-2 sm:w-96">
      <Search className="size-4 shrink-0 text-fg-neutral-muted" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={120}
        defaultValue={useSearchParams().get("q") ?? ""}
        onChange={(event) => search(event.target.value.trim())}
        className="h-full min-w-0 grow outline-none placeholder:text-fg-neutral-muted max-sm:t5-regular"
      />
    </label>
  );
}

export function pillStyles(chosen: boolean): string {
  return clsx(
    "inline-flex h-9 shrink-0 items-center rounded-full px-x3_5 t4-medium whitespace-nowrap transition-colors pointer-coarse:h-11",
    chosen ? "bg-bg-neutral-inverted text-fg-neutral-inverted" : "bg-bg-neutral-weak hover:bg-bg-neutral-weak-pressed",
  );
}

interface PillFilterProps {
  label: string;
  /** The query parameter. */
  name: string;
  /** Labels by value. The empty value is the filter left off. */
  options: Record<string, string>;
}

export function PillFilter({ label, name, options }: PillFilterProps): ReactNode {
  const addressWith = useListAddress();
  const chosen = useSearchParams().get(name) ?? "";
  return (
    <nav aria-label={label} className="flex flex-wrap gap-x1_5">
      {Object.entries(options).map(([value, text]) => (
        <Link
          key={value}
          href={addressWith({ [name]: value })}
          aria-current={value === chosen}
          className={pillStyles(value === chosen)}
        >
          {text}
        </Link>
      ))}
    </nav>
  );
}

export function PageLinks({ nextCursor }: { nextCursor: string | undefined }): ReactNode {
  const addressWith = useListAddress();
  const isLaterPage = useSearchParams().has("cursor");
  if (!isLaterPage && !nextCursor) return null;
  return (
    <nav aria-label="Pages" className="flex justify-end gap-x2 border-t px-x5 py-x3">
      {isLaterPage && (
        <ButtonLink href={addressWith({})} look="plain" size="small">
          First page
        </ButtonLink>
      )}
      {nextCursor && (
        <ButtonLink href={addressWith({ cursor: nextCursor })} size="small">
          Next page <ChevronRight />
        </ButtonLink>
      )}
    </nav>
  );
}
