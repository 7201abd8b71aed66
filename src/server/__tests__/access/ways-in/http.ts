import { devSettings } from "@dev/settings";
import { createProductApi } from "@/server/http/product-api";

/** Each caller shows their credential everywhere, whether or not it is the kind that is asked for. */
export function headersOf(server, { token, cookie }) {
  return { origin: server.url, ...(token && { authorization: `Bearer ${token}` }), ...(cookie && { cookie }) };
}

/** A value as it can travel in an address, a form or a header. */
export const asText = (value) => (typeof value === "string" ? value.toWellFormed() : String(JSON.stringify(value)));

function toForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.set(name, value instanceof File ? value : asText(value));
  }
  return form;
}

/** The input's fields go to the path first, and the rest to the query or the body, unless `rawBody` replaces them. */
async function request(server, { method, path }, caller, { rawBody, ...fields }) {
  const url = new URL(server.url);
  url.pathname = path.replace(/:(\w+)(\{.*\})?/g, (_, name) => {
    const value = fields[name];
    Reflect.deleteProperty(fields, name);
    return encodeURIComponent(asText(value));
  });
  const headers = headersOf(server, caller);
  for (const [name, value] of Object.entries(fields)) {
    if (name.startsWith("expo-")) headers[name] = encodeURI(asText(value));
  }

  let body;
  if (method === "GET") {
    url.search = new URLSearchParams(toForm(fields));
  } else if ("file" in fields && !rawBody) {
    body = toForm(fields);
  } else {
    body = rawBody ?? JSON.stringify(fields);
    headers["content-type"] = "application/json";
  }
  const response = await fetch(url, { method, headers, body });
  const isJson = response.headers.get("content-type")?.startsWith("application/json");
  return { status: response.status, body: await (isJson ? response.json() : response.text()) };
}

/** Whatever is mounted on Hono, by any means. Only what applies to every path is left out. */
export function findApiRoutes(server) {
  return createProductApi(devSettings())
    .routes.filter(({ path }) => path !== "/*")
    .map((route) => [`${route.method} ${route.path}`, (caller, input) => request(server, route, caller, input)]);
}
