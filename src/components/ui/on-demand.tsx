import { type ComponentType, lazy, type ReactNode, Suspense } from "react";

/** A component whose script is fetched when it is first shown, which keeps it out of the page's own. */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): (props: Props) => ReactNode {
  const Loaded = lazy(async () => ({ default: await load() }));
  return function OnDemand(props) {
    return (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    );
  };
}
