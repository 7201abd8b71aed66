import { isRefusal } from "@houselights/core/common/refusal";
import { notFound } from "next/navigation";
import type { z } from "zod";

export interface PageInput {
  params: Promise<Record<string, string>>;
  searchParams: Promise<Record<string, string | string[] | undefined>>;
}

/** Checks a page's path parameters and query together. An address that doesn't fit is no page. */
export async function readPageInput<Schema extends z.ZodType>(
  schema: Schema,
  page: PageInput,
): Promise<z.output<Schema>> {
  const parsed = schema.safeParse({ ...(await page.searchParams), ...(await page.params) });
  return parsed.success ? parsed.data : notFound();
}

export async function orNotFound<Found>(reading: Promise<Found>): Promise<Found> {
  try {
    return await reading;
  } catch (error) {
    if (isRefusal(error) && error.failure.code === "not_found") notFound();
    throw error;
  }
}
