import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, TextInput } from "react-native";
import { launch } from "./launch";

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const camera = () => screen.UNSAFE_queryByType("CameraView");
const keyboard = (event) => act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 400 } }));

beforeEach(async () => {
  await launch({ paired: { role: "kiosk" } });
  await screen.findByText("Scan your code");
});

test("a camera that fails after it has worked comes back by itself", async () => {
  await act(async () => camera().props.onCameraReady());
  await act(async () => camera().props.onMountError());
  expect(camera()).toBeNull();

  await wait(10_000);
  expect(camera()).not.toBeNull();
});

test("a camera that never starts stays away, and guests can still type", async () => {
  await act(async () => camera().props.onMountError());
  await wait(10_000);

  expect(camera()).toBeNull();
  expect(screen.getByLabelText("Your email")).toBeVisible();
});

test("the handheld scanner takes the focus when the keyboard is put away, but not as it passes between fields", async () => {
  const { focus } = screen.UNSAFE_getAllByType(TextInput).find(({ props }) => props.inputMode === "none").instance;
  const focusedInput = jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({});
  focus.mockClear();

  await keyboard("keyboardDidHide");
  await keyboard("keyboardDidShow");
  await wait(1000);
  expect(focus).not.toHaveBeenCalled();

  focusedInput.mockRestore();
  await keyboard("keyboardDidHide");
  await wait(1000);
  expect(focus).toHaveBeenCalledTimes(1);
});
