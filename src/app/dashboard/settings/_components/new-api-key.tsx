"use client";

import { type ReactNode, useState } from "react";
import { createApiKeyAction } from "@/actions/venues";
import { CopyBox } from "@/components/ui/copy-box";
import { TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { Modal } from "@/components/ui/modal";

export function NewApiKey(): ReactNode {
  const [key, setKey] = useState<string>();
  return (
    <>
      <FormDialog
        button={{ children: "Make a key" }}
        title="Make an API key"
        action={createApiKeyAction}
        defaults={{ name: "" }}
        submitLabel="Make key"
        onDone={(made) => setKey(made.key)}
      >
        <TextField name="name" label="What is it for?" placeholder="Booking system" />
      </FormDialog>
      {key && (
        <Modal
          title="Copy your key"
          description="It won't be shown again. Treat it like a password."
          onClose={() => setKey(undefined)}
        >
          <CopyBox label="API key" value={key} />
        </Modal>
      )}
    </>
  );
}
