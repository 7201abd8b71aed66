import { notFound, Refusal } from "@houselights/core/common/refusal";
import { inRowOrder } from "@houselights/core/imports/layout";
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from "@houselights/core/imports/limits";
import type { ImportChoices, ImportPreview, ImportResult } from "@houselights/core/imports/schemas";
import { importMatches } from "@/lib/leagues/import-matches";
import { db, now, runtime } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";
import { runWorker, type Watcher } from "./run-worker";
import type { Job } from "./worker/protocol";

export interface Upload extends ImportChoices {
  file: Blob;
}

async function jobFor({ venue }: Actor, { file, ...choices }: Upload): Promise<Job> {
  const league = { id: choices.leagueId, venueId: venue.id };
  if (league.id && (await db().league.count({ where: league })) === 0) throw notFound("league");
  if (file.size > MAX_IMPORT_BYTES) throw new Refusal("too_large", FILE_TOO_LARGE);
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { bytes, choices, venue, now: now(), databaseUrl: runtime().importWorker.databaseUrl };
}

/** Says how a file would be read, and changes nothing. */
export async function previewImport(actor: Actor, upload: Upload, watcher: Watcher = {}): Promise<ImportPreview> {
  return runWorker(upload.leagueId ? "previewMatches" : "previewGuests", await jobFor(actor, upload), watcher);
}

/** Imports every row that can be read, in one transaction, and says what is wrong with the others. */
export async function importFile(actor: Actor, upload: Upload, watcher: Watcher = {}): Promise<ImportResult> {
  const job = await jobFor(actor, upload);
  if (!upload.leagueId) return runWorker("importGuests", job, watcher);

  const read = await runWorker("readMatches", job, watcher);
  const result = await importMatches(actor, upload.leagueId, read.rows);
  return { ...result, problems: inRowOrder(read.problems, result.problems) };
}
