import { ACCOUNTS } from "./accounts";
import { DASHBOARD } from "./dashboard";
import { DEVICE_API } from "./device-api";
import { VENUE_API } from "./venue-api";

export const noFields = () => ({});

/**
 * Who may do what. It is written out, not read from the permission table, so that it checks that table too.
 * Each entry gives the callers who are allowed, a good input made from a venue's ids and secrets, and where it applies:
 * - `repeats`: the kind of thing whose id the sender makes, so another venue could send ours;
 * - `unknown`: the answer to an id that the venue doesn't have, when that isn't 404;
 * - `wrongRole`: the answer to the wrong role, when that isn't 403;
 * - `exceptions`: the answer to a caller who is refused in some other way.
 */
export const TABLE = Object.entries({ ...DEVICE_API, ...VENUE_API, ...DASHBOARD, ...ACCOUNTS }).map(
  ([name, [allowed, input = noFields, notes]]) => ({ name, allowed, input, unknown: 404, wrongRole: 403, ...notes }),
);
