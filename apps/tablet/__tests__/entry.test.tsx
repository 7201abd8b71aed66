import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { configFor, launch } from "./launch";

test("the production entry pairs, and keeps the token in the secure store alone", async () => {
  await launch({ replies: { "post /pair": configFor({ deviceToken: "hl_screen_secret" }) } });

  fireEvent.changeText(await screen.findByLabelText("Pairing code"), "abcd2345");
  fireEvent.press(screen.getByRole("button", { name: "Pair" }));

  expect(await screen.findByText("Choose a role in the dashboard")).toBeVisible();
  expect(screen.getByText("Riverside Sports")).toBeVisible();
  expect([...keychain.values()]).toEqual(["hl_screen_secret"]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    "hl_screen_secret",
  );
});

test("a new config switches the role, and an older one doesn't switch it back", async () => {
  const { push } = await launch({ paired: {} });

  await push("config", configFor({ role: "kiosk", configVersion: 3 }));
  await push("config", configFor({ role: "unassigned", configVersion: 2 }));

  expect(await screen.findByText("Scan your code")).toBeVisible();
});

test("a keychain that can't be read leads to a restart, not to a stuck splash or a lost pairing", async () => {
  jest.spyOn(console, "error").mockReturnValue();
  jest.spyOn(keychain, "get").mockImplementationOnce(() => {
    throw new Error("The keychain is locked");
  });
  await launch({ paired: {} });

  expect(await screen.findByText("Back in a moment")).toBeVisible();
  expect(keychain.size).toBe(1);
});
