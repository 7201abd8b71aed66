import type { Updater } from "~/lib/platform";

const KEY = "dev.update";

/**
 * A browser can't run a native bundle. This asks the real server as an iPad would, and after a reload
 * says that it runs whatever it was offered. With no runtime version it takes no updates.
 */
export function createBrowserUpdater(serverUrl: string, runtimeVersion: string | null): Updater {
  const running: Updater["running"] = JSON.parse(localStorage.getItem(KEY) ?? "null");

  async function download(): Promise<boolean> {
    const response = await fetch(`${serverUrl}/updates/manifest`, {
      headers: { "expo-protocol-version": "1", "expo-platform": "ios", "expo-runtime-version": runtimeVersion ?? "" },
    });
    if (response.status === 204) return false;
    if (!response.ok) throw new Error(`The server answered ${response.status}.`);

    // The one part's JSON is the line before the closing delimiter. An order to go back has no id.
    const { id, createdAt } = JSON.parse((await response.text()).trim().split("\r\n").at(-2) ?? "");
    localStorage.setItem(KEY, JSON.stringify(id ? { id, publishedAt: createdAt } : null));
    return id !== running?.id;
  }

  return { takesUpdates: runtimeVersion !== null, running, download, restart: async () => window.location.reload() };
}
