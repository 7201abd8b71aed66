const MAX_LOGO_MEGABYTES = 5;

export const MAX_LOGO_BYTES = MAX_LOGO_MEGABYTES * 2 ** 20;
export const LOGO_TOO_LARGE = `Use an image under ${MAX_LOGO_MEGABYTES} MB.`;
