"use client";

import { Copy } from "lucide-react";
import type { ReactNode } from "react";
import { toast } from "sonner";
import { Button } from "./button";

/** A key or link to take elsewhere. */
export function CopyBox({ label, value }: { label: string; value: string }): ReactNode {
  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(value);
      toast.success("Copied");
    } catch {
      toast.error("This browser won't copy it for you. Select the text and copy it.");
    }
  }

  return (
    <div className="flex items-center gap-x2">
      <input
        readOnly
        aria-label={label}
        value={value}
        onFocus={(event) => event.target.select()}
        className="h-10 min-w-0 grow rounded-r2 bg-bg-neutral-weak px-x3 font-mono"
      />
      <Button look="dark" onClick={copy}>
        <Copy /> Copy
      </Button>
    </div>
  );
}
