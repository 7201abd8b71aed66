import type { ImportChoices, ImportPreview, ImportProgress, ImportResult } from "@houselights/core/imports/schemas";
import { useRef, useState } from "react";
import { sendFile } from "./send-file";

interface ImportState {
  file?: File;
  choices: ImportChoices;
  /** The last one that came, which stays up while the next is read. */
  preview?: ImportPreview;
  isReading?: boolean;
  progress?: ImportProgress;
  result?: ImportResult;
  trouble?: string;
}

export interface Importing extends ImportState {
  open: (file: File) => void;
  choose: (change: ImportChoices) => void;
  apply: () => void;
  restart: (choices: ImportChoices) => void;
}

/** The server keeps nothing between steps: the file is sent again with each change of mind. */
export function useImport(leagueId: string | undefined): Importing {
  const [state, setState] = useState<ImportState>({ choices: { leagueId } });
  const reading = useRef<AbortController>(undefined);

  async function read(file: File, choices: ImportChoices, shown?: ImportPreview): Promise<void> {
    reading.current?.abort();
    const { signal } = (reading.current = new AbortController());
    setState({ file, choices, preview: shown, isReading: true });
    const outcome = await sendFile("preview", file, choices, { signal });
    if (signal.aborted) return;
    if (outcome.ok) setState({ file, choices, preview: outcome.value });
    else
      setState({
        file,
        choices,
        preview: shown && { ...shown, forecast: undefined },
        trouble: outcome.failure.message,
      });
  }

  async function apply(): Promise<void> {
    const { file, choices, preview } = state;
    if (!file) return;
    const report = (progress: ImportProgress): void => setState({ file, choices, preview, progress });
    report({ stage: "reading" });
    const outcome = await sendFile("apply", file, choices, { report });
    setState({
      file,
      choices,
      ...(outcome.ok ? { result: outcome.value } : { preview, trouble: outcome.failure.message }),
    });
  }

  return {
    ...state,
    open: (file) => read(file, { leagueId: state.choices.leagueId }),
    choose: (change) => state.file && read(state.file, { ...state.choices, ...change }, state.preview),
    apply,
    restart(choices): void {
      reading.current?.abort();
      setState({ choices });
    },
  };
}
