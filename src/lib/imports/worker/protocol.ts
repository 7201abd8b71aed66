import type { Failure } from "@houselights/core/common/refusal";
import type { MatchLine } from "@houselights/core/imports/match-cells";
import type { Sifted } from "@houselights/core/imports/layout";
import type { ImportChoices, ImportPreview, ImportProgress, ImportResult } from "@houselights/core/imports/schemas";
import type { ActingVenue } from "@/lib/venues/actor";

/** What the worker can be asked to do, and what each task answers. */
export interface Answers {
  previewGuests: ImportPreview;
  importGuests: ImportResult;
  previewMatches: ImportPreview;
  readMatches: Sifted<MatchLine>;
}

export type Task = keyof Answers;

export interface Job {
  bytes: Uint8Array<ArrayBuffer>;
  choices: ImportChoices;
  venue: ActingVenue;
  now: Date;
  databaseUrl: string;
}

export type Report = (progress: ImportProgress) => void;

export type WorkerMessage<Answer> =
  { progress: ImportProgress } | { answer: Answer } | { failure: Failure } | { fault: string };
