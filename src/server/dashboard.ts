import next from "next";
import { randomBytes } from "node:crypto";
import sirv from "sirv";
import type { ServerParts } from "./create-server";

type Mode = "built" | "live";
type Dashboard = Required<ServerParts>["dashboard"];

const SECURITY_HEADERS = new Map([
  ["x-content-type-options", "nosniff"],
  ["x-frame-options", "DENY"],
  ["referrer-policy", "same-origin"],
  ["permissions-policy", "camera=(), microphone=(), geolocation=()"],
  ["strict-transport-security", "max-age=31536000"],
]);

function contentSecurityPolicy(mode: Mode): string {
  const nonce = randomBytes(16).toString("base64");
  return [
    "default-src 'self'",
    `script-src 'self' 'nonce-${nonce}'${mode === "live" ? " 'unsafe-eval'" : ""}`,
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join("; ");
}

/** Answers with the build's Brotli copy of a file, where there is one and the browser takes it. */
function preferringCompressed(handle: Dashboard): Dashboard {
  const serve = sirv("dist/compressed", { brotli: true, maxAge: 31_536_000, immutable: true });
  return async (request, response) => serve(request, response, () => handle(request, response));
}

/** Next answers 500 to a path that it can't decode. */
function hasReadablePath(url: string = ""): boolean {
  try {
    return decodeURIComponent(url.replace(/\?.*/, "")).startsWith("/");
  } catch {
    return false;
  }
}

/** Readies Next. In "live" mode it compiles pages as they change, and in "built" it serves `npm run build`'s. */
export async function prepareDashboard(mode: Mode): Promise<Dashboard> {
  process.env.NEXT_TELEMETRY_DISABLED = "1";
  const app = next({ dev: mode === "live" });
  await app.prepare();
  const handle = mode === "built" ? preferringCompressed(app.getRequestHandler()) : app.getRequestHandler();

  return async (request, response) => {
    if (!hasReadablePath(request.url)) return void response.writeHead(400).end("That address isn't valid.");
    const policy = contentSecurityPolicy(mode);
    // Next takes the nonce for its scripts from the request's copy of the policy.
    request.headers["content-security-policy"] = policy;
    response.setHeaders(SECURITY_HEADERS).setHeader("content-security-policy", policy);
    return handle(request, response);
  };
}
