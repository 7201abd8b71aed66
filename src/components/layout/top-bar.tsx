"use client";

import { ChevronRight, Menu, Search } from "lucide-react";
import { usePathname } from "next/navigation";
import { lazy, type ReactNode, Suspense, useEffect, useState } from "react";
import { Button } from "@/components/ui/button";
import { destinationAt } from "./navigation";
import type { SidebarProps } from "./sidebar";
import { WaitingCount } from "./waiting-count";

// Fetched when first opened, to keep them out of every page's script.
const Finder = lazy(() => import("./finder"));
const SidebarSheet = lazy(() => import("./sidebar-sheet"));

export function TopBar({ viewer, counts }: SidebarProps): ReactNode {
  const here = destinationAt(usePathname());
  const [open, setOpen] = useState<"finder" | "sidebar">();
  const close = (): void => setOpen(undefined);

  useEffect(() => {
    function openFinder(event: KeyboardEvent): void {
      if (event.key !== "k" || !(event.ctrlKey || event.metaKey)) return;
      event.preventDefault();
      setOpen("finder");
    }
    document.addEventListener("keydown", openFinder);
    return (): void => document.removeEventListener("keydown", openFinder);
  }, []);

  return (
    <div className="flex h-14 items-center gap-x2 border-b bg-bg-layer-default px-x4 lg:px-x8">
      <Button
        look="plain"
        size="icon"
        aria-haspopup="dialog"
        className="relative -ml-2 lg:hidden"
        onClick={() => setOpen("sidebar")}
      >
        <Menu />
        <span className="sr-only">Open the list of pages</span>
        <WaitingCount
          count={Object.values(counts).reduce((sum, count) => sum + count, 0)}
          className="absolute -top-1 -right-1"
        />
      </Button>
      <nav aria-label="Breadcrumb" className="flex min-w-0 grow items-center gap-x1 t4-medium">
        <span className="truncate text-fg-neutral-muted">{here?.group ?? viewer.venueName}</span>
        {here && (
          <>
            <ChevronRight className="size-4 shrink-0 text-fg-neutral-subtle" />
            <span className="shrink-0">{here.label}</span>
          </>
        )}
      </nav>
      <button
        type="button"
        aria-haspopup="dialog"
        onClick={() => setOpen("finder")}
        className="flex h-9 shrink-0 items-center gap-x2 rounded-r2 bg-bg-neutral-weak px-x3 text-fg-neutral-muted hover:bg-bg-neutral-weak-pressed md:w-64 pointer-coarse:h-11"
      >
        <Search className="size-4" />
        <span className="grow text-left max-md:sr-only">Find a page or guest</span>
        <kbd className="rounded-r1 bg-bg-layer-default px-x1_5 font-sans t2-medium max-md:hidden">Ctrl K</kbd>
      </button>
      <Suspense>
        {open === "finder" && <Finder role={viewer.role} onClose={close} />}
        {open === "sidebar" && <SidebarSheet viewer={viewer} counts={counts} onClose={close} />}
      </Suspense>
    </div>
  );
}
