import { REFUSAL_STATUS } from "@houselights/core/common/refusal";
import { z } from "zod";
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from "zod-openapi";
import type { Route } from "./route";

type DescribedRoute = Omit<Route, "answer">;

interface DescribedApi {
  basePath: string;
  routes: DescribedRoute[];
}

const failureSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(REFUSAL_STATUS)),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: "Failure" });

function describeOperation(route: DescribedRoute, tag: string, scheme: string): ZodOpenApiOperationObject {
  const fields = Object.entries<z.ZodType>(route.input.shape);
  const isInPath = ([name]: [string, unknown]): boolean => route.path.split("/").includes(`:${name}`);
  const rest = z.object(Object.fromEntries(fields.filter((field) => !isInPath(field))));
  const mediaType = route.uploadMegabytes ? "multipart/form-data" : "application/json";
  return {
    summary: route.summary,
    tags: [tag],
    security: route.permission ? [{ [scheme]: [] }] : [],
    requestParams: {
      path: z.object(Object.fromEntries(fields.filter(isInPath))),
      ...(route.method === "get" && { query: rest }),
    },
    ...(["post", "patch"].includes(route.method) && { requestBody: { content: { [mediaType]: { schema: rest } } } }),
    responses: {
      200: { description: "Done", content: { "application/json": { schema: route.reply } } },
      default: { description: "Refused", content: { "application/json": { schema: failureSchema } } },
    },
  };
}

export function describeApis(appUrl: string, deviceApi: DescribedApi, venueApi: DescribedApi): object {
  const paths: ZodOpenApiPathsObject = {};
  const add = ({ basePath, routes }: DescribedApi, tag: string, scheme: string): void => {
    for (const route of routes) {
      const path = basePath + route.path.replace(/:(\w+)/g, "{$1}");
      paths[path] = { ...paths[path], [route.method]: describeOperation(route, tag, scheme) };
    }
  };
  add(deviceApi, "Device API", "deviceToken");
  add(venueApi, "Venue API", "apiKey");

  const bearer = { type: "http", scheme: "bearer" } as const;
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Houselights", version: "1" },
    servers: [{ url: appUrl }],
    components: { securitySchemes: { deviceToken: bearer, apiKey: bearer } },
    paths,
  });
}
