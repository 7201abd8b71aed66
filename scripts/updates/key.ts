import {
  convertCertificateToCertificatePEM,
  convertKeyPairToPEM,
  generateKeyPair,
  generateSelfSignedCodeSigningCertificate,
} from "@expo/code-signing-certificates";
import { addYears, subDays } from "date-fns";
import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { runCommand } from "../command";
import { certificatePath, privateKeyPath } from "./signing-files";

const VALID_YEARS = 20;

await runCommand(async () => {
  const taken = [privateKeyPath(), certificatePath()].find(existsSync);
  if (taken) throw new Error(`${taken} already exists. Tablets trust only the key that they were built for.`);

  const keyPair = generateKeyPair();
  const certificate = generateSelfSignedCodeSigningCertificate({
    keyPair,
    commonName: "Houselights updates",
    // A tablet judges this by its own clock, which may be behind.
    validityNotBefore: subDays(new Date(), 1),
    validityNotAfter: addYears(new Date(), VALID_YEARS),
  });
  await writeFile(privateKeyPath(), convertKeyPairToPEM(keyPair).privateKeyPEM, { mode: 0o600, flag: "wx" });
  await writeFile(certificatePath(), convertCertificateToCertificatePEM(certificate), { flag: "wx" });
  console.log(`Private key: ${privateKeyPath()}\n  Back it up, and keep it off the server and out of Git.`);
  console.log(`Certificate: ${certificatePath()}\n  Commit it. Apps built with it take only what this key has signed.`);
});
