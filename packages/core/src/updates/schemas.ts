import { z } from "zod";
import { requiredText } from "../common/schemas";

export const TABLET_PLATFORMS = ["ios", "android"] as const;
export type TabletPlatform = (typeof TABLET_PLATFORMS)[number];

const timeOfDaySchema = z.iso.time({ precision: -1, error: "Enter a time such as 03:00." });

export const nightlyWindowSchema = z
  .object({ start: timeOfDaySchema, end: timeOfDaySchema })
  .refine(({ start, end }) => start !== end, { path: ["end"], error: "Choose a different time from the start." });
export type NightlyWindow = z.output<typeof nightlyWindowSchema>;

/** The headers with which expo-updates asks for an update. */
export const updateRequestSchema = z
  .object({
    "expo-protocol-version": z.literal("1", "Only version 1 is spoken here.").optional(),
    "expo-platform": z.enum(TABLET_PLATFORMS, "Use ios or android."),
    "expo-runtime-version": requiredText(255, "Say which runtime version the app has."),
    "expo-current-update-id": z.string().optional(),
  })
  .transform((headers) => ({
    platform: headers["expo-platform"],
    runtimeVersion: headers["expo-runtime-version"],
    runningId: headers["expo-current-update-id"],
  }));
export type UpdateRequest = z.output<typeof updateRequestSchema>;
