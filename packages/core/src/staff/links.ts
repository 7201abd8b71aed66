export const INVITATION_DAYS = 7;
export const RESET_LINK_HOURS = 24;

/** An address that works once. Only its hash is kept, so it can't be shown again. */
export interface OneTimeLink {
  url: string;
}
