import type { TableRow } from "@houselights/core/leagues/league-schemas";
import type { Outcome } from "@houselights/core/leagues/table";
import { footnoteMarks, footnotesOf, OUTCOME_LETTERS, signed } from "@houselights/core/leagues/table-wording";
import type { ReactNode } from "react";
import { View } from "react-native";
import { dark } from "~/design/theme";
import { Shirt } from "../stage/graphics";
import { layout } from "../stage/layout";
import { Lettering } from "../stage/lettering";
import { useCanvas } from "../stage/use-canvas";
import { Cell, Strip, STRIP_GAP } from "./strip";

const HEADINGS_HEIGHT = 4.5;
const FOOTNOTES_HEIGHT = 6.5;
const SHORTEST_ROW = 7;
const TALLEST_ROW = 12;

export const rowsThatFit = (height: number): number =>
  Math.floor((height - HEADINGS_HEIGHT - FOOTNOTES_HEIGHT) / SHORTEST_ROW);

/** The size of the text, and the width of each kind of column. */
const LANDSCAPE = { text: 4.2, rank: 9, shirt: 7, figure: 10, points: 12, form: 27 };
const PORTRAIT = { text: 3, rank: 6.5, shirt: 5, figure: 6.4, points: 8, form: 18 };

const FIGURES = Object.entries<(row: TableRow) => string | number>({
  P: ({ played }) => played,
  W: ({ won }) => won,
  D: ({ drawn }) => drawn,
  L: ({ lost }) => lost,
  GD: ({ goalDifference }) => signed(goalDifference),
});

const OUTCOME_FILLS: Record<Outcome, string> = {
  win: dark.bg.positiveSolid,
  draw: dark.bg.neutralSolidMutedPressed,
  loss: dark.stroke.criticalWeak,
};

const useSizes = (): typeof LANDSCAPE => (useCanvas().isPortrait ? PORTRAIT : LANDSCAPE);

function Headings(): ReactNode {
  const { figure, points, form } = useSizes();
  const widths = { ...Object.fromEntries(FIGURES.map(([heading]) => [heading, figure])), Pts: points, Form: form };
  return (
    <View style={[layout.row, { height: HEADINGS_HEIGHT * useCanvas().unit, justifyContent: "flex-end" }]}>
      {Object.entries(widths).map(([heading, width]) => (
        <Cell key={heading} width={width}>
          <Lettering size={2.7} ink="neutralSubtle">
            {heading}
          </Lettering>
        </Cell>
      ))}
    </View>
  );
}

function Form({ form }: Pick<TableRow, "form">): ReactNode {
  const { unit } = useCanvas();
  const width = useSizes().form;
  const tile = 0.15 * width * unit;
  return (
    <View style={[layout.row, { width: width * unit, gap: tile / 7, paddingLeft: 0.55 * tile }]}>
      {form.map((outcome, index) => (
        <View
          key={index}
          style={[
            layout.centre,
            { width: tile, height: tile, borderRadius: tile / 5, backgroundColor: OUTCOME_FILLS[outcome] },
          ]}
        >
          <Lettering size={0.09 * width}>{OUTCOME_LETTERS[outcome]}</Lettering>
        </View>
      ))}
    </View>
  );
}

function Standing({ row, height }: { row: TableRow; height: number }): ReactNode {
  const { text, rank, shirt, figure, points, form } = useSizes();
  const nameWidth = useCanvas().width - rank - shirt - FIGURES.length * figure - points - form;
  const inside = height - STRIP_GAP;
  return (
    <Strip height={height}>
      <Cell width={rank}>
        <Lettering size={text} ink={row.rank === 1 ? "brand" : "neutralSubtle"} tabular>
          {row.rank}
        </Lettering>
      </Cell>
      <View style={{ width: shirt * useCanvas().unit }}>
        <Shirt size={1.2 * text} colour={row.colour} />
      </View>
      <Lettering size={text} within={{ width: nameWidth, height: inside }} style={[layout.fill, { textAlign: "left" }]}>
        {row.team + footnoteMarks(row)}
      </Lettering>
      {FIGURES.map(([heading, figureOf]) => (
        <Cell key={heading} width={figure}>
          <Lettering
            size={text}
            within={{ width: 0.85 * figure, height: inside }}
            weight="medium"
            ink="neutralMuted"
            tabular
          >
            {figureOf(row)}
          </Lettering>
        </Cell>
      ))}
      <Cell width={points} fill={dark.bg.neutralInverted}>
        <Lettering size={1.1 * text} within={{ width: points, height: inside }} ink="neutralInverted" tabular>
          {row.points}
        </Lettering>
      </Cell>
      <Form form={row.form} />
    </Strip>
  );
}

export function LeagueTable({ rows }: { rows: TableRow[] }): ReactNode {
  const { width, height } = useCanvas();
  const footnotes = footnotesOf(rows).join("    ");
  const room = height - HEADINGS_HEIGHT;
  const rowHeight = Math.min(TALLEST_ROW, (room - (footnotes ? FOOTNOTES_HEIGHT : 0)) / rows.length);
  return (
    <View>
      <Headings />
      {rows.map((row) => (
        <Standing key={row.team} row={row} height={rowHeight} />
      ))}
      {footnotes !== "" && (
        <Lettering
          size={2.6}
          within={{ width, height: room - rows.length * rowHeight }}
          weight="medium"
          ink="neutralSubtle"
          style={{ paddingTop: "0.5%" }}
        >
          {footnotes}
        </Lettering>
      )}
    </View>
  );
}
