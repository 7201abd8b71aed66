"use client";

import { useRouter } from "next/navigation";
import { type ReactNode, useState } from "react";
import { useListAddress } from "./list-controls";

/** Puts a date in the address, as `?date=`. */
export function DateFilter({ label, date = "" }: { label: string; date?: string }): ReactNode {
  const router = useRouter();
  const addressWith = useListAddress();
  // What is half typed shows until the address brings another date.
  const [draft, setDraft] = useState({ over: date, typed: date });
  if (draft.over !== date) setDraft({ over: date, typed: date });

  return (
    <input
      type="date"
      aria-label={label}
      min="2000-01-01"
      max="2999-12-31"
      value={draft.typed}
      onChange={({ target }) => {
        setDraft({ over: date, typed: target.value });
        if (target.validity.valid) router.replace(addressWith({ date: target.value }));
      }}
      className="h-10 rounded-r2 bg-bg-neutral-weak px-x3 t4-medium"
    />
  );
}
