/** Options for a stack that state moves through, with no header, swipe or slide. */
export const FIXED_STACK = {
  headerShown: false,
  gestureEnabled: false,
  animation: "none",
  autoHideHomeIndicator: true,
  contentStyle: { backgroundColor: "transparent" },
} as const;
