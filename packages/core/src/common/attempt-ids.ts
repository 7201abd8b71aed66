export interface AttemptIds {
  /** The same id for as long as the request is the same, so a retry repeats and an edit doesn't. */
  idFor: (request: unknown) => string;
  /** Call once the reply has come: the same request is then a new attempt. */
  settle: () => void;
}

export function createAttemptIds(newId: () => string): AttemptIds {
  let last: { request: string; id: string } | undefined;
  return {
    idFor(content): string {
      const request = JSON.stringify(content);
      if (last?.request !== request) last = { request, id: newId() };
      return last.id;
    },
    settle(): void {
      last = undefined;
    },
  };
}
