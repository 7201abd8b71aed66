import { createPrivateKey, sign, X509Certificate } from "node:crypto";

/** Gives a body's signature, in base64. */
export type Signer = (body: string) => string;

/** Refuses a key whose signatures the tablets would refuse. Both arguments are PEM. */
export function createSigner(privateKey: string, certificate: string, now: Date): Signer {
  const key = createPrivateKey(privateKey);
  const trusted = new X509Certificate(certificate);
  if (!trusted.checkPrivateKey(key)) throw new Error("That private key doesn't belong to the app's certificate.");
  if (new Date(trusted.validTo) <= now) {
    throw new Error(`The app's certificate expired on ${trusted.validTo}. Make a new key and build the app again.`);
  }
  return (body) => sign("sha256", Buffer.from(body), key).toString("base64");
}
