"use client";

import type { ReactNode } from "react";
import { FileStep, type LeagueChoice } from "./file-step";
import { ProgressPanel } from "./progress-panel";
import { ResultPanel } from "./result-panel";
import { ReviewStep } from "./review-step";
import { useImport } from "./use-import";

const STACK = "flex flex-col gap-x5 outline-none";

/** The button that led here has gone, so the keyboard and screen readers need somewhere to carry on from. */
function arrive(step: HTMLElement | null): void {
  step?.focus({ preventScroll: true });
}

function Step({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <div key={name} ref={arrive} tabIndex={-1} role="group" aria-label={name} className={STACK}>
      {children}
    </div>
  );
}

interface ImporterProps {
  leagues: LeagueChoice[];
  leagueId?: string;
  /** The rest of the page, which makes way once a file is open. */
  children: ReactNode;
}

export function Importer({ leagues, leagueId, children }: ImporterProps): ReactNode {
  const importing = useImport(leagueId);
  const { choices, preview, progress, result } = importing;
  const restart = (): void => importing.restart({ leagueId: choices.leagueId });

  if (result) {
    return (
      <Step name="Result">
        <ResultPanel result={result} leagueId={choices.leagueId} onRestart={restart} />
      </Step>
    );
  }
  if (progress) {
    return (
      <Step name="Progress">
        <ProgressPanel progress={progress} />
      </Step>
    );
  }
  if (preview) {
    return (
      <Step name="Review the file">
        <ReviewStep importing={importing} preview={preview} onRestart={restart} />
      </Step>
    );
  }
  return (
    <div className={STACK}>
      <FileStep importing={importing} leagues={leagues} />
      {children}
    </div>
  );
}
