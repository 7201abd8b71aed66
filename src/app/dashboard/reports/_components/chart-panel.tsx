"use client";

import { ChartColumn } from "lucide-react";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/ui/button";
import { type Column, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import { Bars } from "./bars";
import { type ChartData, type ChartRow, formatValue } from "./chart-data";

interface ChartPanelProps {
  title: string;
  description: string;
  data: ChartData;
}

function Numbers({ title, data }: Omit<ChartPanelProps, "description">): ReactNode {
  const { each, series, asides = [], rows, unit } = data;
  const figures = [...series, ...asides].map((heading, index): Column<ChartRow> => ({
    heading,
    kind: "number",
    cell: ({ values }) => formatValue(values[index] ?? 0, unit),
  }));
  return (
    <DataTable
      label={`${title}, in numbers`}
      rows={rows}
      rowKey={(row) => String(rows.indexOf(row))}
      columns={[{ heading: each, cell: ({ label }) => label }, ...figures]}
      empty={null}
    />
  );
}

export function ChartPanel({ title, description, data }: ChartPanelProps): ReactNode {
  const [asTable, setAsTable] = useState(false);
  if (!data.rows.some(({ values }) => values.some(Boolean))) {
    return (
      <Panel title={title} description={description}>
        <EmptyHint icon={ChartColumn} title="Nothing on these dates" hint="Try a longer range." />
      </Panel>
    );
  }

  const View = asTable ? Numbers : Bars;
  const toggle = (
    <Button size="small" onClick={() => setAsTable(!asTable)}>
      {asTable ? "Show chart" : "Show table"}
    </Button>
  );
  return (
    <Panel title={title} description={description} flush={asTable} actions={toggle}>
      <View title={title} data={data} />
    </Panel>
  );
}
