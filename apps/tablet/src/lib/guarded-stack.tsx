import { Stack } from "expo-router";
import type { ReactNode } from "react";

const NO_CHROME = {
  headerShown: false,
  gestureEnabled: false,
  animation: "none",
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: "transparent" },
} as const;

interface GuardedStackProps<Route extends string> {
  routes: readonly Route[];
  /** Only these exist, so no link or step back can lead to another. */
  open: (Route | false)[];
}

/** A stack that the app's state moves through, with no header, swipe or slide. */
export function GuardedStack<Route extends string>({ routes, open }: GuardedStackProps<Route>): ReactNode {
  return (
    <Stack screenOptions={NO_CHROME}>
      {routes.map((route) => (
        <Stack.Protected key={route} guard={open.includes(route)}>
          <Stack.Screen name={route} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}
