import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import axios from "axios";
import { registerRootComponent } from "expo";
import { keychain } from "expo-secure-store";
import { EventEmitter } from "node:events";
import { io } from "socket.io-client";

process.env.EXPO_PUBLIC_API_URL = "https://venue.example";
jest.requireActual("../index");
const [[App]] = registerRootComponent.mock.calls;

export function configFor(change = {}) {
  return {
    deviceId: "screen-1",
    name: "Front door",
    role: "unassigned",
    stationId: null,
    leagueIds: [],
    soundOn: true,
    venueId: "venue-1",
    venueName: "Riverside Sports",
    region: { timeZone: "Europe/London", country: "GB", currency: "GBP" },
    logoPath: null,
    staffPinHash: "",
    nightlyWindow: { start: "03:00", end: "05:00" },
    station: null,
    terms: { version: 1, body: "Be kind." },
    configVersion: 1,
    serverTime: new Date().toISOString(),
    ...change,
  };
}

/**
 * Renders the production entry. With `paired` it starts from that stored config.
 * `replies` answers requests by "method path", each with a body or a function of the request's body.
 */
export async function launch({ paired, replies = {} } = {}) {
  await AsyncStorage.clear();
  keychain.clear();
  if (paired) {
    keychain.set("deviceToken", "stored-token");
    await AsyncStorage.setItem("config.v1", JSON.stringify({ config: configFor(paired), clockOffset: 0 }));
  }

  const request = jest.fn(async ({ method, url, data }) => {
    const reply = replies[`${method} ${url}`];
    if (!reply) throw new Error("No network");
    return { data: typeof reply === "function" ? reply(data) : reply };
  });
  const socket = Object.assign(new EventEmitter(), {
    io: new EventEmitter(),
    connect: () => socket,
    disconnect: () => socket,
    timeout: () => socket,
    emitWithAck: jest.fn(async () => ({ result: "applied" })),
  });
  axios.create.mockReturnValue({ request });
  io.mockReturnValue(socket);

  render(<App />);
  const push = (event, payload) => act(async () => void socket.emit(event, payload));
  await act(async () => undefined);
  if (paired) {
    socket.connected = true;
    await push("connect");
  }
  return { request, socket, push };
}
