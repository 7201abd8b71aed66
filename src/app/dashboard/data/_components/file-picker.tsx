import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "@houselights/core/imports/limits";
import { clsx } from "clsx";
import { FileSpreadsheet } from "lucide-react";
import { type DragEvent, type ReactNode, useRef, useState } from "react";
import { Button } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";

interface FilePickerProps {
  title: string;
  busy?: boolean;
  onPick: (file: File) => void;
}

export function FilePicker({ title, busy, onPick }: FilePickerProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  const [isHovered, setHovered] = useState(false);

  function pick(files: FileList | null): void {
    if (files?.[0]) onPick(files[0]);
  }

  function drag(event: DragEvent): void {
    event.preventDefault();
    setHovered(event.type === "dragover");
    if (event.type === "drop") pick(event.dataTransfer.files);
  }

  return (
    <div
      onDragOver={drag}
      onDragLeave={drag}
      onDrop={drag}
      className={clsx(
        "rounded-r3 border border-dashed transition-colors",
        isHovered ? "border-stroke-brand-solid bg-bg-brand-weak" : "border-stroke-neutral-weak",
      )}
    >
      <EmptyHint
        icon={FileSpreadsheet}
        title={title}
        hint={`CSV, TSV or Excel (.xlsx), up to ${MAX_IMPORT_ROWS.toLocaleString("en")} rows and ${MAX_IMPORT_MEGABYTES}\u00a0MB. You'll see a preview before anything changes.`}
      >
        <Button look="brand" busy={busy} onClick={() => input.current?.click()}>
          {busy ? "Reading the file" : "Choose a file"}
        </Button>
      </EmptyHint>
      <input
        ref={input}
        hidden
        type="file"
        aria-label="File to import"
        accept=".csv,.tsv,.txt,.xlsx,.xls"
        onChange={({ target }) => {
          pick(target.files);
          target.value = "";
        }}
      />
    </div>
  );
}
