"use client";

import type { ReactNode } from "react";
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from "recharts";
import { type ChartData, formatValue } from "./chart-data";

const token = (name: string): string => `var(--seed-color-${name})`;

const FILLS = [token("bg-brand-solid"), token("palette-gray-700")];
const AXIS = { tick: { fontSize: 12, fill: token("fg-neutral-muted") }, tickLine: false, axisLine: false };
const TOOLTIP_CARD = { border: 0, borderRadius: 12, fontSize: 13, boxShadow: "var(--seed-shadow-s3)" };

export function Bars({ title, data }: { title: string; data: ChartData }): ReactNode {
  const { rows, series, unit, layout, ticks } = data;
  const format = (value: unknown): string => formatValue(Number(value), unit);
  const labels = { ...AXIS, type: "category", dataKey: "label" } as const;
  const values = {
    ...AXIS,
    type: "number",
    allowDecimals: false,
    tickFormatter: format,
    ticks,
    domain: [0, ticks?.at(-1) ?? "auto"],
  } as const;
  const across = layout === "across";
  return (
    <>
      <BarChart
        responsive
        data={rows}
        aria-label={title}
        layout={across ? "vertical" : "horizontal"}
        barGap={2}
        barCategoryGap="15%"
        className="w-full"
        height={across ? 40 + rows.length * 64 : 260}
      >
        <CartesianGrid horizontal={!across} vertical={across} stroke={token("stroke-neutral-muted")} />
        {across ? <XAxis {...values} /> : <XAxis {...labels} minTickGap={24} />}
        {across ? <YAxis {...labels} width={96} /> : <YAxis {...values} width="auto" />}
        <Tooltip
          formatter={format}
          separator=": "
          cursor={{ fill: token("bg-neutral-weak-alpha") }}
          contentStyle={TOOLTIP_CARD}
          labelStyle={{ fontWeight: 700 }}
          itemStyle={{ color: token("fg-neutral"), padding: 0 }}
          isAnimationActive={false}
        />
        {series.map((name, index) => (
          <Bar
            key={name}
            name={name}
            dataKey={`values.${index}`}
            fill={FILLS[index]}
            stackId={across ? undefined : "all"}
            radius={2}
            maxBarSize={across ? 20 : 40}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
      {series.length > 1 && (
        <ul className="mt-x2 flex flex-wrap justify-center gap-x4 t3-regular text-fg-neutral-muted">
          {series.map((name, index) => (
            <li key={name} className="flex items-center gap-x1_5">
              <span className="size-2.5 rounded-full" style={{ background: FILLS[index] }} /> {name}
            </li>
          ))}
        </ul>
      )}
    </>
  );
}
