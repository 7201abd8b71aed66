import { type ComponentType, type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { toast } from "sonner";

/**
 * A component whose script is fetched when it is first shown, which keeps it out of the page's own.
 * With React's `lazy`, a fetch that failed would take the page down, and a half-rung order with it.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): (props: Props & { onClose?: () => void }) => ReactNode {
  let fetched: { Component: ComponentType<Props> } | undefined;
  const fetchOnce = async (): Promise<typeof fetched> => (fetched ??= { Component: await load() });

  return function OnDemand(props) {
    const [loaded, setLoaded] = useState(fetched);
    const giveUp = useEffectEvent(() => {
      toast.error("Couldn't open that. Check the connection and try again.");
      props.onClose?.();
    });
    useEffect(() => void fetchOnce().then(setLoaded, () => giveUp()), []);
    return loaded && <loaded.Component {...props} />;
  };
}
