import { parseInput } from "@houselights/core/common/parse-input";
import { Refusal, REFUSAL_STATUS } from "@houselights/core/common/refusal";
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from "@houselights/core/imports/limits";
import { importChoicesSchema } from "@houselights/core/imports/schemas";
import { notFound } from "next/navigation";
import { PassThrough, Readable } from "node:stream";
import { authorisedStaff, outcomeOf } from "@/actions/support/define";
import { importFile, previewImport, type Upload } from "@/lib/imports/imports";
import { runtime } from "@/lib/runtime/runtime";
import type { Actor } from "@/lib/venues/actor";

async function readFile({ body, headers }: Request): Promise<Blob> {
  const refuseOver = (size: number): void => {
    if (size > MAX_IMPORT_BYTES) throw new Refusal("too_large", FILE_TOO_LARGE);
  };
  refuseOver(Number(headers.get("content-length")));
  let received = 0;
  const meter = new TransformStream<Uint8Array>({
    transform(chunk, output): void {
      refuseOver((received += chunk.length));
      output.enqueue(chunk);
    },
  });
  return new Response(body?.pipeThrough(meter)).blob();
}

/** The body is the file. The query has the choices, with a parameter for each mapped field once `mapped` is set. */
async function receive(request: Request): Promise<[Actor, Upload]> {
  const staff = await authorisedStaff("data.transfer");
  if (request.headers.get("origin") !== new URL(runtime().appUrl).origin) {
    throw new Refusal("forbidden", "Files can only be sent from the dashboard.");
  }
  const { leagueId, dateOrder, mapped, ...fields } = Object.fromEntries(new URL(request.url).searchParams);
  const mapping = mapped && Object.fromEntries(Object.entries(fields).map(([field, at]) => [field, Number(at)]));
  return [
    staff,
    { ...parseInput(importChoicesSchema, { leagueId, dateOrder, mapping }), file: await readFile(request) },
  ];
}

/** A Server Action can't report progress. This answers with a line of JSON for each advance, then the outcome. */
export async function POST(request: Request, { params }: { params: Promise<{ step: string }> }): Promise<Response> {
  const { step } = await params;
  if (step !== "preview" && step !== "apply") notFound();
  const received = await outcomeOf(() => receive(request));
  if (!received.ok) return Response.json(received, { status: REFUSAL_STATUS[received.failure.code] });

  const lines = new PassThrough();
  const send = (line: object): void => void lines.write(`${JSON.stringify(line)}\n`);
  void outcomeOf<object>(() =>
    step === "preview"
      ? previewImport(...received.value, { signal: request.signal })
      : importFile(...received.value, { report: send }),
  ).then((outcome) => lines.end(JSON.stringify(outcome)));

  return new Response(Readable.toWeb(lines) as ReadableStream, {
    // Compression, or a proxy's buffer, would hold the lines back until the end.
    headers: {
      "content-type": "application/x-ndjson",
      "cache-control": "no-store, no-transform",
      "x-accel-buffering": "no",
    },
  });
}
