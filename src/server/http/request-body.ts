import { Refusal } from "@houselights/core/common/refusal";
import type { IncomingMessage } from "node:http";
import readRawBody, { type RawBodyError } from "raw-body";

export const MAX_MESSAGE_KILOBYTES = 256;
const MAX_MESSAGE_BYTES = MAX_MESSAGE_KILOBYTES * 2 ** 10;

async function readBytes(request: IncomingMessage, limit: number, limitName: string): Promise<Buffer> {
  try {
    return await readRawBody(request, { limit, length: request.headers["content-length"] });
  } catch (error) {
    throw (error as RawBodyError).type === "entity.too.large"
      ? new Refusal("too_large", `That is larger than the limit of ${limitName}.`)
      : new Refusal("invalid_input", "The body didn't arrive whole.");
  }
}

/** No body at all reads as an empty object. */
export async function readJson(request: IncomingMessage): Promise<object> {
  const text = (await readBytes(request, MAX_MESSAGE_BYTES, `${MAX_MESSAGE_KILOBYTES} KB`)).toString();
  try {
    const body: unknown = JSON.parse(text.trim() || "{}");
    if (typeof body === "object" && body !== null && !Array.isArray(body)) return body;
  } catch {
    // Refused below, like any other body that isn't an object.
  }
  throw new Refusal("invalid_input", "The body must be a JSON object.");
}

/** The limit is the file's. The form around it gets a message's worth of room on top. */
export async function readForm(request: IncomingMessage, fileMegabytes: number): Promise<object> {
  const bytes = await readBytes(request, fileMegabytes * 2 ** 20 + MAX_MESSAGE_BYTES, `${fileMegabytes} MB`);
  try {
    const headers = { "content-type": request.headers["content-type"] ?? "" };
    return Object.fromEntries(await new Response(bytes as Buffer<ArrayBuffer>, { headers }).formData());
  } catch {
    throw new Refusal("invalid_input", "The body must be a multipart form.");
  }
}
