import { readdirSync } from "node:fs";
import { basename, dirname, sep } from "node:path";

/** Read from the file system, so a new page can't be left out of a test. */
export const EVERY_PAGE = readdirSync("src/app", { recursive: true })
  .filter((file) => basename(file) === "page.tsx" && dirname(file) !== ".")
  .map((file) => `/${dirname(file).replaceAll(sep, "/")}`.replace(/\/\(.*?\)/g, ""))
  .sort();
