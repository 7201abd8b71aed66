import type { List } from "@houselights/core/common/schemas";

export const PAGE_SIZE = 50;

/** Prisma's arguments for the page after `cursor`. One row more is read, to learn whether a page follows. */
export function pageAfter(cursor: string | undefined): { take: number; skip?: number; cursor?: { id: string } } {
  return { take: PAGE_SIZE + 1, ...(cursor && { cursor: { id: cursor }, skip: 1 }) };
}

export function toPage<Item extends { id: string }>(found: Item[]): List<Item> {
  const items = found.slice(0, PAGE_SIZE);
  return { items, nextCursor: found.length > PAGE_SIZE ? items.at(-1)?.id : undefined };
}
