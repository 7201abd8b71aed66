import type { ReactNode } from "react";
import { LiveLink } from "@/components/live/live-link";
import { buttonStyles } from "@/components/ui/button";
import { Sidebar, type SidebarProps } from "./sidebar";
import { TopBar } from "./top-bar";

export function Frame({ children, ...navigation }: SidebarProps & { children: ReactNode }): ReactNode {
  return (
    <div className="lg:pl-60 print:pl-0">
      <a href="#page" className={buttonStyles({ look: "dark", className: "fixed -top-20 left-2 z-50 focus:top-2" })}>
        Skip to the page
      </a>
      <aside className="fixed inset-y-0 left-0 max-lg:hidden print:hidden">
        <Sidebar {...navigation} />
      </aside>
      <header className="sticky top-0 z-20 print:hidden">
        <TopBar {...navigation} />
        <LiveLink />
      </header>
      <main id="page" className="mx-auto max-w-7xl px-x4 pt-x5 pb-x16 lg:px-x8 lg:pt-x8">
        {children}
      </main>
    </div>
  );
}
