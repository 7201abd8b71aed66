import { REFUSAL_STATUS } from "@houselights/core/common/refusal";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, resolve, sep } from "node:path";
import { vi } from "vitest";
import { asText, headersOf } from "./http";

// Actions and handlers are called as Next calls them. All that they take from it is the request's headers.
const current = vi.hoisted(() => ({ headers: undefined }));
vi.mock("next/headers", () => ({ headers: async () => current.headers }));
vi.mock("next/cache", () => ({ refresh: () => undefined }));

const SOURCES = readdirSync("src", { recursive: true })
  .map((file) => `src/${file.replaceAll(sep, "/")}`)
  .filter((file) => /\.tsx?$/.test(file) && !/__tests__|generated/.test(file));

async function exportsOf(files) {
  const modules = await Promise.all(files.map((file) => import(resolve(file))));
  return modules.flatMap((module, at) => Object.entries(module).map(([name, run]) => ({ file: files[at], name, run })));
}

function answerOf({ value, failure }) {
  return failure ? { status: REFUSAL_STATUS[failure.code], body: { error: failure } } : { status: 200, body: value };
}

export async function findServerActions(server) {
  const actions = await exportsOf(SOURCES.filter((file) => readFileSync(file, "utf8").includes('"use server"')));
  return actions.map(({ name, run }) => [
    name,
    async (caller, input) => {
      current.headers = new Headers(headersOf(server, caller));
      return answerOf(await run(input));
    },
  ]);
}

/** A handler turns a caller away as a page does, by throwing a redirect or "not found". */
function turnedAway(thrown) {
  const codes = {
    "/sign-in": "unauthorised",
    "/new-venue": "unauthorised",
    "/not-allowed": "forbidden",
    ";404": "not_found",
  };
  const [, code] = Object.entries(codes).find(([mark]) => thrown.digest?.includes(mark)) ?? [];
  if (!code) throw thrown;
  return { failure: { code, message: thrown.digest } };
}

async function outcomeIn(response) {
  const text = await response.text();
  return response.headers.get("content-type").includes("json") ? JSON.parse(text.split("\n").at(-1)) : { value: text };
}

export async function findRouteHandlers(server) {
  const handlers = await exportsOf(SOURCES.filter((file) => /^src\/app\/(.*\/)?route\.tsx?$/.test(file)));
  return handlers.map(({ file, name: method, run }) => [
    `${method} ${dirname(file).replace("src/app", "")}`,
    async (caller, { name, step, file: body, ...query }) => {
      const headers = (current.headers = new Headers(headersOf(server, caller)));
      const search = new URLSearchParams(Object.entries(query).map(([field, value]) => [field, asText(value)]));
      const request = new Request(`${server.url}?${search}`, {
        method,
        headers,
        body: body instanceof File ? body : undefined,
      });
      const outcome = await run(request, { params: Promise.resolve({ name, step }) }).then(outcomeIn, turnedAway);
      return answerOf(outcome);
    },
  ]);
}
