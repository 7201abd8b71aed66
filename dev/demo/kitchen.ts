import type { Demo } from "./context";

export async function seedKitchen(_demo: Demo): Promise<void> {}
