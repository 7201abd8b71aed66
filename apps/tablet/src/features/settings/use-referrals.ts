import type { CheckIn, Referral } from "@houselights/core/checkins/schemas";
import type { List } from "@houselights/core/common/schemas";
import { useEffect, useState } from "react";
import { useTablet } from "~/lib/tablet";

export interface Referrals {
  /** Undefined until the server has answered. */
  waiting: Referral[] | undefined;
  markDecided: (checkIn: Pick<CheckIn, "id">) => void;
}

/** The venue's waiting referrals, kept up to date for as long as the caller is on the screen. */
export function useReferrals(): Referrals {
  const { api, link } = useTablet().device;
  const [listed, setListed] = useState<Referral[]>();
  // Kept apart from the list, so that a slow reply can't bring a decided one back.
  const [decidedIds, setDecidedIds] = useState<string[]>([]);

  useEffect(() => {
    async function read(): Promise<void> {
      const reply = await api<List<Referral>>("get", "/checkins?status=pending_staff");
      if (reply.ok) setListed(reply.value.items);
    }
    void read();
    link.socket.on("stale", read).on("checkin:decided", read);
    const stopSyncing = link.onSync(read);
    return () => {
      link.socket.off("stale", read).off("checkin:decided", read);
      stopSyncing();
    };
  }, [api, link]);

  return {
    waiting: listed?.filter(({ id }) => !decidedIds.includes(id)),
    markDecided: ({ id }) => setDecidedIds((ids) => [...ids, id]),
  };
}
