import { SCREEN_ROLES } from "@houselights/core/venues/permissions";
import { cast } from "../demo/cast";
import { PRODUCTS } from "../demo/products";
import { startFakeServer } from ".";
import { FAKE_PIN } from "./screens";

const server = await startFakeServer(Number(process.env.PORT ?? 3100));
cast().forEach(server.door.addGuest);
PRODUCTS.forEach(server.door.addProduct);
server.kitchen.addSamples();
server.scoreboard.addSamples();

console.log(`The fake server is at ${server.url}, with staff PIN ${FAKE_PIN}.
Point a browser tablet at it: http://fake.localhost:8081/?server=${server.url}

Pairing codes:
${SCREEN_ROLES.map((role) => `  ${server.screens.newPairingCode(role)}  ${role}`).join("\n")}

Faults (send {} to clear them):
  curl ${server.url}/faults -d '{"delay": 12000}'
  curl ${server.url}/faults -d '{"drop": true}'
  curl ${server.url}/faults -d '{"unauthorised": true}'`);
