import { hash, verify, X509Certificate } from "node:crypto";
import { expect } from "vitest";

/**
 * Asks as expo-updates does (FileDownloader.swift and .kt), and reads the reply as strictly as the stricter of the two.
 * Gives null for "no update". With a certificate, it checks the signature.
 */
export async function askForUpdate(serverUrl, { platform = "ios", runtimeVersion, runningId, certificate }) {
  const builtInId = "5b1f0f0e-6f0b-4c57-9d57-1d3c8e0b7a11";
  const response = await fetch(`${serverUrl}/updates/manifest`, {
    headers: {
      Accept: "multipart/mixed,application/expo+json,application/json",
      "Expo-Platform": platform,
      "Expo-Protocol-Version": "1",
      "Expo-API-Version": "1",
      "Expo-Updates-Environment": "BARE",
      "Expo-JSON-Error": "true",
      "Expo-Runtime-Version": runtimeVersion,
      "Expo-Current-Update-ID": runningId ?? builtInId,
      "Expo-Embedded-Update-ID": builtInId,
      "expo-expect-signature": 'sig, keyid="root", alg="rsa-v1_5-sha256"',
    },
  });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "expo-protocol-version": "1",
    "expo-sfv-version": "0",
    "cache-control": "private, max-age=0",
  });
  if (response.status === 204) return null;

  const [, boundary] = /^multipart\/mixed; boundary=(.+)$/.exec(response.headers.get("content-type"));
  const onePart = new RegExp(`^--${boundary}\r\n(.+?)\r\n\r\n(.+)\r\n--${boundary}--\r\n$`, "s");
  const [, headers, body] = onePart.exec(await response.text());
  const [, name] = /^content-disposition: .*; name="(\w+)"/m.exec(headers);
  const [, signature] = /^expo-signature: sig="([A-Za-z0-9+/=]+)", keyid="root"/m.exec(headers);
  if (certificate) {
    const { publicKey } = new X509Certificate(certificate);
    if (!verify("sha256", Buffer.from(body), publicKey, Buffer.from(signature, "base64"))) {
      throw new Error("Incorrect signature");
    }
  }
  return { [name]: JSON.parse(body) };
}

/** Downloads one of a manifest's files and checks its hash. */
export async function downloadAsset(asset, headers = {}) {
  const response = await fetch(asset.url, { headers });
  const bytes = Buffer.from(await response.arrayBuffer());
  expect(response.headers.get("content-type")).toBe(asset.contentType);
  expect(hash("sha256", bytes, "base64url")).toBe(asset.hash);
  return bytes;
}

/** The only form of a time that the Android client can parse. */
export const CLIENT_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
