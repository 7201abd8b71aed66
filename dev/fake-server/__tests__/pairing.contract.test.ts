import { MINUTE } from "@houselights/core/common/time";
import { deviceConfigSchema, pairedDeviceSchema } from "@houselights/core/device/config";
import { expect, test } from "vitest";
import { httpClient, nextEvent, openSocket } from "@dev/testing/clients";
import { onBothServers } from "./both-servers";

onBothServers({}, () => {
  const pair = (backend, code) => httpClient(backend.url).post("/pair", { code });

  test("a code pairs once, in any letter case and with spaces or a hyphen", async ({ backend }) => {
    const code = await backend.newPairingCode();
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);

    const { body } = await pair(backend, ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)}`);
    expect(pairedDeviceSchema.parse(body)).toMatchObject({ role: "unassigned", stationId: null, leagueIds: [] });
    expect(await pair(backend, code)).toMatchObject({
      status: 400,
      body: { error: { message: "Code not recognised or expired" } },
    });
  });

  test("a code lasts ten minutes", async ({ backend }) => {
    const [early, late] = [await backend.newPairingCode(), await backend.newPairingCode()];
    backend.clock.advance(9.5 * MINUTE);
    expect((await pair(backend, early)).status).toBe(200);
    backend.clock.advance(0.5 * MINUTE);
    expect((await pair(backend, late)).status).toBe(400);
  });

  test("tablets racing for one code make one screen", async ({ backend }) => {
    const code = await backend.newPairingCode();
    const answers = await Promise.all(Array.from({ length: 5 }, () => pair(backend, code)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  test("a new role arrives as a config with a higher version and no token", async ({ backend }) => {
    const screen = await backend.pair("unassigned");
    const before = (await screen.get("/config")).body;
    const pushed = nextEvent(await screen.connect(), "config");
    await backend.assign(screen.id, "kiosk");

    const config = deviceConfigSchema.strict().parse(await pushed);
    expect(config.role).toBe("kiosk");
    expect(config.configVersion).toBeGreaterThan(before.configVersion);
    expect((await screen.get("/config")).body).toMatchObject({ role: "kiosk", configVersion: config.configVersion });
  });

  test("unpairing closes the socket, and the token is refused from then on", async ({ backend }) => {
    const screen = await backend.pair("kiosk");
    const closed = nextEvent(await screen.connect(), "disconnect");
    await backend.unpair(screen.id);

    expect(await closed).toBe("io server disconnect");
    expect((await screen.get("/config")).status).toBe(401);
    await expect(screen.connect()).rejects.toThrow("unauthorised");
  });

  test("a screen can unpair itself", async ({ backend }) => {
    const screen = await backend.pair("kiosk");
    expect((await screen.delete("/pair")).status).toBe(200);
    expect((await screen.get("/config")).status).toBe(401);
  });

  test("a missing or made-up token is refused", async ({ backend }) => {
    expect((await httpClient(backend.url).get("/config")).status).toBe(401);
    expect((await httpClient(backend.url, "made-up").get("/config")).body.error.code).toBe("unauthorised");
    await expect(openSocket(backend.url, { auth: { token: 7 } })).rejects.toThrow("unauthorised");
  });
});
