import { DAY, MINUTE, SECOND } from "@houselights/core/common/time";
import { KICK_OFF, matchOf, result, seasonOf } from "@houselights/core/leagues/__tests__/seasons";
import { buildScoreboard } from "@houselights/core/leagues/scoreboard";
import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { configFor, launch } from "./launch";

// Counts the subscriptions to every store, which zustand keeps to itself.
jest.mock("zustand/vanilla", () => {
  const subscriptions = new Set();
  function createStore(initial) {
    const store = jest.requireActual("zustand/vanilla").createStore(initial);
    const { subscribe } = store;
    store.subscribe = (listener) => {
      const stop = subscribe(listener);
      subscriptions.add(stop);
      return () => void (subscriptions.delete(stop) && stop());
    };
    return store;
  }
  return { createStore, subscriptions };
});

const SCOREBOARD = { role: "scoreboard", leagueIds: ["league"] };

const pass = (milliseconds) => act(async () => jest.advanceTimersByTime(milliseconds));
const heading = (name) => screen.getByRole("heading", { name });
const live = (change) => matchOf({ status: "live", clockRunning: true, pitch: "Pitch 1", ...change });

/** The server reads `matches` afresh for each request. */
async function launchScoreboard(matches) {
  jest.setSystemTime(KICK_OFF);
  const replies = {
    "get /config": () => configFor(SCOREBOARD),
    "get /scoreboard": () => buildScoreboard([seasonOf(matches)], new Date(), "Europe/London"),
  };
  return launch({ paired: SCOREBOARD, replies });
}

test("with nothing to show, it shows the venue's logo and the time", async () => {
  await launchScoreboard([]);
  expect(screen.getByLabelText("Riverside Sports logo")).toBeVisible();
  expect(screen.getByText("19:00")).toBeVisible();
});

test("Tonight, Results and Table each have fifteen seconds", async () => {
  await launchScoreboard([{ ...result("Cedar 2-1 Dale"), id: "played" }, matchOf()]);
  for (const [title, text] of [
    ["Tonight", "Birch"],
    ["Results", "2–1"],
    ["Table", "+1"],
    ["Tonight", "Birch"],
  ]) {
    expect(screen.getByText(text)).toBeVisible();
    await pass(15 * SECOND - 1);
    expect(heading(title)).toBeVisible();
    await pass(1);
  }
});

test("a goal has its moment, and full time shows before the match leaves", async () => {
  const matches = [live()];
  const { push } = await launchScoreboard(matches);
  const update = (change) => push("match:update", (matches[0] = live(change)));

  await update({ homeScore: 1, version: 2 });
  expect(screen.getByText("Goal!")).toBeVisible();
  await pass(7 * SECOND);
  expect(screen.queryByText("Goal!")).toBeNull();
  expect(screen.getByRole("timer")).toHaveTextContent("0:07");

  await update({ homeScore: 1, status: "finished", clockRunning: false, version: 3 });
  await pass(14 * SECOND);
  expect(screen.getByText("Full time")).toBeVisible();
  await pass(2 * SECOND);
  expect(heading("Results")).toBeVisible();
});

test("four live matches share the screen, and five take turns", async () => {
  const onPitch = (number, change) => live({ id: `match ${number}`, pitch: `Pitch ${number}`, ...change });
  const pitches = () =>
    screen
      .getAllByText(/^Pitch/)
      .map(({ props }) => props.children.at(-1))
      .join("");
  const { push } = await launchScoreboard([1, 2, 3, 4].map((number) => onPitch(number)));
  expect(pitches()).toBe("1234");

  await push("match:update", onPitch(5));
  expect(pitches()).toBe("123");
  await pass(15 * SECOND);
  expect(pitches()).toBe("45");

  await push("match:update", onPitch(1, { status: "finished", version: 2 }));
  expect(screen.getByText("Full time")).toBeVisible();
});

test("a goal whose event was missed shows within thirty seconds", async () => {
  const matches = [live()];
  await launchScoreboard(matches);
  matches[0] = live({ awayScore: 1, version: 2 });
  await pass(29 * SECOND);
  expect(screen.getByLabelText("Ash 0, Birch 1")).toBeVisible();
});

test("Reconnecting shows after sixty seconds without contact, and never for a quiet match", async () => {
  const { push, socket } = await launchScoreboard([live()]);
  await pass(5 * MINUTE);
  await act(async () => socket.io.emit("ping"));
  expect(screen.queryByText("Reconnecting")).toBeNull();

  await push("disconnect", "ping timeout");
  await pass(60 * SECOND);
  expect(screen.queryByText("Reconnecting")).toBeNull();
  await pass(SECOND);
  expect(screen.getByText("Reconnecting")).toBeVisible();
  expect(screen.getByRole("timer")).toHaveTextContent("6:01");

  await push("connect");
  expect(screen.queryByText("Reconnecting")).toBeNull();
});

test("after a day of rotations there are as many timers and listeners as at the start", async () => {
  let sizeListeners = 0;
  jest.spyOn(Dimensions, "addEventListener").mockImplementation(() => {
    sizeListeners++;
    return { remove: () => sizeListeners-- };
  });
  const { socket } = await launchScoreboard([result("Ash 2-1 Birch")]);
  const census = () => ({
    timers: jest.getTimerCount(),
    socketListeners: [socket, socket.io].flatMap((emitter) =>
      emitter.eventNames().flatMap((name) => emitter.listeners(name)),
    ).length,
    storeListeners: jest.requireMock("zustand/vanilla").subscriptions.size,
    sizeListeners,
  });
  await pass(30 * SECOND);
  const atStart = census();
  expect(Object.values(atStart)).not.toContain(0);

  // An odd number of turns between renders, so that each render swaps one panel for the other.
  const stride = 45 * 15 * SECOND;
  for (let step = 0; step < DAY / stride; step++) {
    await pass(stride);
    expect(heading(step % 2 === 0 ? "Table" : "Results")).toBeVisible();
  }

  expect(census()).toEqual(atStart);
});
