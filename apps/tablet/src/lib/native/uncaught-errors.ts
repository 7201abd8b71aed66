/** Left to React Native, a fatal error closes the app, and nobody is there to open it again. */
export function onUncaughtError(listener: (error: unknown) => void): () => void {
  const standard = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    standard(error, false);
    if (isFatal) listener(error);
  });
  return () => ErrorUtils.setGlobalHandler(standard);
}
