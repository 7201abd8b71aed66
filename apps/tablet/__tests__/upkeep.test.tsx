import { MINUTE, SECOND } from "@houselights/core/common/time";
import { screenHealthSchema } from "@houselights/core/diagnostics/health";
import { act, fireEvent, screen } from "@testing-library/react-native";
import * as Updates from "expo-updates";
import { BackHandler, Platform } from "react-native";
import { configFor, launch } from "./launch";

jest.mock("expo-updates", () => ({
  isEnabled: true,
  isEmbeddedLaunch: true,
  checkForUpdateAsync: jest.fn(),
  fetchUpdateAsync: jest.fn(),
  reloadAsync: jest.fn(),
}));

const pass = (time) => act(() => jest.advanceTimersByTimeAsync(time));
const sentTo = (request, path) => request.mock.calls.map(([call]) => call).filter(({ url }) => url === path);

beforeEach(() => {
  jest.clearAllTimers();
  Updates.checkForUpdateAsync.mockResolvedValue({ isAvailable: false, isRollBackToEmbedded: false });
  Updates.reloadAsync.mockReset().mockResolvedValue();
});

test.each([
  ["an update", { isAvailable: true }, { isNew: true }],
  ["a rollback", { isRollBackToEmbedded: true }, { isRollBackToEmbedded: true }],
])("%s is applied through expo-updates after two quiet minutes", async (_what, checked, fetched) => {
  Updates.checkForUpdateAsync.mockResolvedValue(checked);
  Updates.fetchUpdateAsync.mockResolvedValue(fetched);
  await launch({ paired: { role: "kiosk" } });

  await pass(MINUTE);
  expect(Updates.reloadAsync).not.toHaveBeenCalled();
  await pass(MINUTE + 5 * SECOND);
  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
});

test("health is reported once for as long as it stays the same", async () => {
  const { request } = await launch({ paired: {}, replies: { "post /health": {} } });
  await pass(MINUTE);

  const reports = sentTo(request, "/health").map(({ data }) => screenHealthSchema.parse(data));
  expect(reports).toMatchObject([{ updates: "current", battery: { percent: 64, pluggedIn: false }, queuedTaps: 0 }]);
});

test("the dashboard can have the screen show its name, and restart", async () => {
  const { push } = await launch({ paired: { role: "kiosk" } });

  await push("command", "identify");
  expect(screen.getByText("Front door")).toBeVisible();
  await pass(10 * SECOND);
  expect(screen.queryByText("Front door")).toBeNull();

  await push("command", "restart");
  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
});

test("a screen that fails to render is replaced by a calm one, reported with no token, and restarted", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  const { push, request } = await launch({ paired: {}, replies: { "post /error-reports": {} } });

  await push("config", configFor({ configVersion: 2, venueName: { unrenderable: true } }));

  expect(await screen.findByText("Back in a moment")).toBeVisible();
  await pass(5 * SECOND);
  expect(sentTo(request, "/error-reports").map(({ headers }) => headers)).toEqual([{}]);
  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
  logged.mockRestore();
});

test("a fatal error outside React doesn't close the app", async () => {
  const standardHandler = jest.fn();
  ErrorUtils.setGlobalHandler(standardHandler);
  await launch({ paired: {} });
  const error = new TypeError("undefined is not a function");

  await act(async () => ErrorUtils.reportFatalError(error));
  fireEvent.press(await screen.findByRole("button", { name: "Restart now" }));

  expect(standardHandler.mock.calls).toEqual([[error, false]]);
  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "android") {
  test("the back button never leaves the app", async () => {
    const listening = jest.spyOn(BackHandler, "addEventListener");
    await launch({ paired: { role: "kiosk" } });

    // Android asks the newest listener first, and leaves the app if none answers true.
    const answered = await act(async () => listening.mock.calls.reverse().some(([, listener]) => listener()));

    expect(answered).toBe(true);
    expect(await screen.findByText("Scan your code")).toBeVisible();
  });
}
