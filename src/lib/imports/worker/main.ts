import { isRefusal } from "@houselights/core/common/refusal";
import type { Job, Task, WorkerMessage } from "./protocol";
import { TASKS } from "./tasks";

const tell = (message: WorkerMessage<unknown>): void => void process.send?.(message);

process.on("message", ({ task, job }: { task: Task; job: Job }) => {
  TASKS[task](job, (progress) => tell({ progress })).then(
    (answer) => tell({ answer }),
    (error: Error) => tell(isRefusal(error) ? { failure: error.failure } : { fault: error.stack ?? error.message }),
  );
});

// With the server gone, nobody would hear how the import ended.
process.on("disconnect", () => process.exit());
