import { counted } from "@houselights/core/common/wording";
import type { ImportPreview } from "@houselights/core/imports/schemas";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { Panel } from "@/components/ui/panel";
import { ColumnChoices } from "./column-choices";
import { DateOrderQuestion } from "./date-order-question";
import { PreviewPanel } from "./preview-panel";
import type { Importing } from "./use-import";

interface ReviewStepProps {
  importing: Importing;
  preview: ImportPreview;
  onRestart: () => void;
}

export function ReviewStep({ importing, preview, onRestart }: ReviewStepProps): ReactNode {
  const { file, choices, choose, trouble } = importing;
  const { sheet, rowCount, columns, mapping, missingColumns, dateDoubt, forecast } = preview;
  return (
    <>
      <Panel
        title={file?.name}
        description={`${counted(rowCount, "row")}${sheet ? ` on the sheet “${sheet}”. The other sheets are left out` : ""}. Check which column holds what.`}
        actions={<Button onClick={onRestart}>Choose another file</Button>}
      >
        <ColumnChoices
          columns={columns}
          mapping={choices.mapping ?? mapping}
          forMatches={choices.leagueId !== undefined}
          onChange={(changed) => choose({ mapping: changed })}
        />
      </Panel>
      {missingColumns && <Callout tint="warning">{missingColumns} Choose it above.</Callout>}
      {dateDoubt && (
        <DateOrderQuestion
          doubt={dateDoubt}
          answer={choices.dateOrder}
          onAnswer={(dateOrder) => choose({ dateOrder })}
        />
      )}
      {trouble && <Callout tint="critical">{trouble}</Callout>}
      {forecast && <PreviewPanel forecast={forecast} busy={importing.isReading} onImport={importing.apply} />}
    </>
  );
}
