"use client";

import { useRouter } from "next/navigation";
import { useEffect, useRef } from "react";
import { toast } from "sonner";

interface ReferralAlertsProps {
  referrals: { id: string; name: string; reason: string | null }[];
}

/** A toast and a sound for each guest who starts waiting, on whichever page is open. */
export function ReferralAlerts({ referrals }: ReferralAlertsProps): null {
  const router = useRouter();
  const known = useRef(referrals);

  useEffect(() => {
    const arrived = referrals.filter(({ id }) => !known.current.some((earlier) => earlier.id === id));
    const decided = known.current.filter(({ id }) => !referrals.some((waiting) => waiting.id === id));
    known.current = referrals;

    for (const { id } of decided) toast.dismiss(id);
    for (const { id, name, reason } of arrived) {
      const action = { label: "Open desk", onClick: (): void => router.push("/dashboard/desk") };
      toast.warning(`${name} is waiting`, { id, description: reason, action, duration: 10_000 });
    }
    // A browser refuses sound until its page has been clicked once.
    if (arrived.length > 0) new Audio("/referral.wav").play().catch(() => undefined);
  }, [referrals, router]);

  return null;
}
