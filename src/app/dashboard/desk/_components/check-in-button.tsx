"use client";

import { createAttemptIds } from "@houselights/core/common/attempt-ids";
import type { Entitlement } from "@houselights/core/guests/entitlement-schemas";
import { describeRemainder } from "@houselights/core/guests/entitlement-standing";
import type { Region } from "@houselights/core/venues/formats";
import { type ReactNode, useState } from "react";
import { toast } from "sonner";
import { v4 as uuid } from "uuid";
import { checkInGuestAction } from "@/actions/desk";
import { Button } from "@/components/ui/button";
import { Aside } from "@/components/ui/data-table";
import { Modal } from "@/components/ui/modal";
import { useAction } from "@/components/ui/use-action";

/** The same decision as at the kiosk. A guest whom it refers joins the waiting list, with the reason. */
export function CheckInButton({ guestId, name, region }: { guestId: string; name: string; region: Region }): ReactNode {
  const { run, busy } = useAction(checkInGuestAction);
  const [attempts] = useState(() => createAttemptIds(uuid));
  const [choices, setChoices] = useState<Entitlement[]>();

  async function checkIn(entitlementId?: string): Promise<void> {
    const outcome = await run({ id: attempts.idFor(guestId), guestId, entitlementId });
    if (!outcome.ok) return;
    attempts.settle();
    const reply = outcome.value;
    setChoices("choices" in reply ? reply.choices : undefined);
    if ("checkIn" in reply && reply.checkIn.status === "done") toast.success(`${name} is checked in`);
  }

  return (
    <>
      <Button size="small" look="dark" busy={busy} onClick={() => checkIn()}>
        Check in
      </Button>
      {choices && (
        <Modal title={`What is ${name} using?`} onClose={() => setChoices(undefined)}>
          <ul>
            {choices.map((choice) => (
              <li key={choice.id} className="flex items-center gap-x3 border-t py-x3">
                <div className="min-w-0 grow">
                  <b>{choice.label}</b>
                  <Aside>{describeRemainder(choice, region)}</Aside>
                </div>
                <Button look="dark" disabled={busy} onClick={() => checkIn(choice.id)}>
                  Use this
                </Button>
              </li>
            ))}
          </ul>
        </Modal>
      )}
    </>
  );
}
