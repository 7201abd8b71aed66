export const MAX_IMPORT_ROWS = 200_000;
export const MAX_IMPORT_MEGABYTES = 30;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 2 ** 20;

export const SPLIT_IT = "Split it into smaller files.";
export const FILE_TOO_LARGE = `That file is larger than the limit of ${MAX_IMPORT_MEGABYTES} MB. ${SPLIT_IT}`;
export const TOO_MANY_ROWS = `That file has more than the limit of ${MAX_IMPORT_ROWS.toLocaleString("en")} rows. ${SPLIT_IT}`;

/** A page lists this many problems. The rest are in a download. */
export const LISTED_PROBLEMS = 50;
