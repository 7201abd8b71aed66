import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from "@houselights/core/imports/limits";
import type { ImportChoices, ImportPreview, ImportProgress, ImportResult } from "@houselights/core/imports/schemas";
import type { Outcome } from "@/actions/support/define";

interface Steps {
  preview: ImportPreview;
  apply: ImportResult;
}

const CUT_OFF: Record<keyof Steps, string> = {
  preview: "Couldn't send the file. Check the connection, then choose the file again.",
  apply:
    "Couldn't send the file, or didn't hear how the import ended. It is safe to try again, since nothing is added twice. If you have edited the file, choose it again first.",
};

function queryOf({ leagueId, dateOrder, mapping }: ImportChoices): URLSearchParams {
  const given = Object.entries({ leagueId, dateOrder, mapped: mapping && "yes", ...mapping });
  return new URLSearchParams(given.flatMap(([name, value]) => (value == null ? [] : [[name, String(value)]])));
}

export async function sendFile<Step extends keyof Steps>(
  step: Step,
  file: File,
  choices: ImportChoices,
  { signal, report }: { signal?: AbortSignal; report?: (progress: ImportProgress) => void },
): Promise<Outcome<Steps[Step]>> {
  if (file.size > MAX_IMPORT_BYTES) return { ok: false, failure: { code: "too_large", message: FILE_TOO_LARGE } };
  try {
    const reply = await fetch(`/dashboard/data/import/${step}?${queryOf(choices)}`, {
      method: "POST",
      body: file,
      signal,
    });
    // Each line of progress ends in a line break. What follows the last is the outcome.
    let rest = "";
    const listener = new WritableStream<string>({
      write(text): void {
        rest += text;
        if (!text.includes("\n")) return;
        const lines = rest.split("\n");
        rest = lines.pop() ?? "";
        for (const line of lines) report?.(JSON.parse(line));
      },
    });
    await reply.body?.pipeThrough(new TextDecoderStream()).pipeTo(listener);
    return JSON.parse(rest);
  } catch {
    return { ok: false, failure: { code: "unavailable", message: CUT_OFF[step] } };
  }
}
