import type { Demo } from "./context";

export async function seedStaff(_demo: Demo): Promise<void> {}
