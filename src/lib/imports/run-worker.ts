import { Refusal } from "@houselights/core/common/refusal";
import { MINUTE } from "@houselights/core/common/time";
import { SPLIT_IT } from "@houselights/core/imports/limits";
import { fork } from "node:child_process";
import { runtime } from "@/lib/runtime/runtime";
import type { Answers, Job, Report, Task, WorkerMessage } from "./worker/protocol";

const HEAP_MEGABYTES = 1280;
const TIME_LIMIT = 10 * MINUTE;
// Each holds its file in the server's memory.
const MAX_WAITING = 10;

export interface Watcher {
  report?: Report;
  /** Stops the work, and undoes whatever it hasn't finished. */
  signal?: AbortSignal;
}

const stopped = (): Refusal => new Refusal("unavailable", "The import was stopped.");

/**
 * Does a task in a process of its own. Unlike a thread, a process can run out of memory
 * on a hostile file without taking the server with it, and gives all of its memory back.
 */
export async function runWorker<Name extends Task>(
  task: Name,
  job: Job,
  { report, signal }: Watcher,
): Promise<Answers[Name]> {
  const { path, nodeOptions, inTurn } = runtime().importWorker;
  if (inTurn.pendingCount >= MAX_WAITING) {
    throw new Refusal("unavailable", "The server is busy with other imports. Try again in a minute.");
  }
  return inTurn(() => {
    if (signal?.aborted) throw stopped();
    const worker = fork(path, {
      execArgv: [...nodeOptions, `--max-old-space-size=${HEAP_MEGABYTES}`],
      serialization: "advanced",
      timeout: TIME_LIMIT,
      signal,
    });
    return new Promise<Answers[Name]>((resolve, reject) => {
      worker.on("message", (message: WorkerMessage<Answers[Name]>) => {
        if ("progress" in message) report?.(message.progress);
        else if ("answer" in message) resolve(message.answer);
        else if ("fault" in message) reject(new Error(message.fault));
        else reject(new Refusal(message.failure.code, message.failure.message, message.failure));
      });
      worker.on("error", (error) => reject(signal?.aborted ? stopped() : error));
      worker.on("exit", (code, endedBy) => {
        // Node aborts when its heap is full.
        if (endedBy === "SIGABRT")
          reject(new Refusal("too_large", `That file has too many cells to read. ${SPLIT_IT}`));
        else reject(new Error(`The import worker ended early (${endedBy ?? code}).`));
      });
      worker.send({ task, job });
    }).finally(() => worker.kill());
  });
}
