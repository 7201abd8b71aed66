import { BookOpenText, ChefHat } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { staffWhoMay } from "@/actions/support/current-staff";
import { RefreshOn } from "@/components/live/live-topics";
import { ButtonLink } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { readMenu } from "@/lib/kitchen/menu";
import { listStations } from "@/lib/kitchen/stations";
import { AddCategory } from "./_components/category-controls";
import { CategoryPanel } from "./_components/category-panel";

export const metadata: Metadata = { title: "Menu" };

function FirstStep({ hasStations }: { hasStations: boolean }): ReactNode {
  return hasStations ? (
    <EmptyHint icon={BookOpenText} title="No menu yet" hint="Add a category, such as Mains, then put items in it." />
  ) : (
    <EmptyHint icon={ChefHat} title="Start with a station" hint="Each item goes to the station that makes it.">
      <ButtonLink href="/dashboard/stations" look="brand">
        Go to Stations
      </ButtonLink>
    </EmptyHint>
  );
}

export default async function MenuPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("kitchen.manage");
  const [menu, { items: stations }] = await Promise.all([readMenu(staff), listStations(staff)]);
  const setting = { stations, categories: menu.map(({ id, name }) => ({ id, name })), region: staff.venue };
  const hasStations = stations.length > 0;
  return (
    <>
      <RefreshOn topics={["menu"]} />
      <PageHeading title="Menu" description="What the till sells, and which station makes it.">
        {hasStations && <AddCategory />}
      </PageHeading>
      <div className="grid gap-x5">
        {hasStations && menu.length > 0 ? (
          menu.map((category) => <CategoryPanel key={category.id} category={category} setting={setting} />)
        ) : (
          <Panel>
            <FirstStep hasStations={hasStations} />
          </Panel>
        )}
      </div>
    </>
  );
}
