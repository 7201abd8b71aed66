import type { Failure } from "@houselights/core/common/refusal";
import { PAIRING_CODE_REFUSED } from "@houselights/core/screens/pairing-code";
import { createStore, type StoreApi } from "zustand/vanilla";
import { createTryLimit, type TryLimit } from "~/lib/device/try-limit";
import type { TabletCore } from "~/lib/device/tablet-core";

export interface PairingEntry {
  store: StoreApi<{ busy: boolean; problem?: string }>;
  limit: TryLimit;
  submit: (code: string) => Promise<void>;
}

const isBadCode = ({ code }: Failure): boolean => code === "invalid_pairing_code" || code === "invalid_input";

function describe(failure: Failure): string {
  if (isBadCode(failure)) return PAIRING_CODE_REFUSED;
  return failure.code === "too_many_requests"
    ? failure.message
    : "Can't reach the server. Check the Wi-Fi and try again.";
}

export function createPairingEntry({ device, cache }: TabletCore): PairingEntry {
  const store: PairingEntry["store"] = createStore(() => ({ busy: false }));
  const limit = createTryLimit(cache, "pairingTries.v1", device.clock.now);

  async function submit(code: string): Promise<void> {
    if (store.getState().busy) return;
    store.setState({ busy: true, problem: undefined });
    try {
      await limit.attempt(async () => {
        const reply = await device.pair(code);
        if (reply.ok) return "right";
        store.setState({ problem: describe(reply.failure) });
        return isBadCode(reply.failure) ? "wrong" : "undecided";
      });
    } finally {
      store.setState({ busy: false });
    }
  }

  return { store, limit, submit };
}
