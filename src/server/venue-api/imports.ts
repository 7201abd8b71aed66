import { byIdSchema } from "@houselights/core/common/schemas";
import { MAX_IMPORT_MEGABYTES } from "@houselights/core/imports/limits";
import { importResultSchema, uploadSchema } from "@houselights/core/imports/schemas";
import { importFile } from "@/lib/imports/imports";
import { type Route, route } from "../http/route";

export const importRoutes: Route[] = [
  route({
    method: "post",
    path: "/imports/guests",
    summary: "Import guests, with their memberships and passes, from a CSV, TSV or .xlsx file",
    permission: "data.transfer",
    uploadMegabytes: MAX_IMPORT_MEGABYTES,
    input: uploadSchema,
    reply: importResultSchema,
    run: importFile,
  }),
  route({
    method: "post",
    path: "/leagues/:id/imports",
    summary: "Import a league's fixtures and results from a CSV, TSV or .xlsx file",
    permission: "data.transfer",
    uploadMegabytes: MAX_IMPORT_MEGABYTES,
    input: byIdSchema.extend(uploadSchema.shape),
    reply: importResultSchema,
    run: (actor, { id, ...upload }) => importFile(actor, { ...upload, leagueId: id }),
  }),
];
