import { SECOND } from "@houselights/core/common/time";

const RETRY_DELAY = 2 * SECOND;
/** What a proxy answers when no server does. */
const NO_SERVER = [502, 503, 504];

function isPageRead(init?: RequestInit): boolean {
  const headers = new Headers(init?.headers);
  return headers.has("rsc") && !headers.has("next-router-prefetch");
}

/**
 * Next answers a refresh or a link that fails with a full page load. That ends on the browser's error page, and
 * whatever was being typed is lost. This has such reads wait for the server instead, and returns how to stop.
 * Next's own `useOffline` would also hold and repeat every save, and takes a proxy's 502 for an answer.
 */
export function retryPageReads(): () => void {
  const plainFetch = window.fetch;
  window.fetch = async (input, init): Promise<Response> => {
    while (isPageRead(init) && !init?.signal?.aborted) {
      const response = await plainFetch(input, init).catch(() => undefined);
      if (response && !NO_SERVER.includes(response.status)) return response;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY));
    }
    return plainFetch(input, init);
  };
  return () => void (window.fetch = plainFetch);
}
