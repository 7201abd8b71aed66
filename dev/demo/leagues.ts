import type { Demo } from "./context";

export async function seedLeagues(_demo: Demo): Promise<void> {}
