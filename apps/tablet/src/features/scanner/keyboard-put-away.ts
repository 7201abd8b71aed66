import { Keyboard, Platform, TextInput } from "react-native";

/** The keyboard also hides for a moment when one field takes over from another. */
const HANDOVER_TIME = 500;

/** Android leaves a field focused when its keyboard goes. An iPad calls a floating keyboard hidden. */
function isStillTyping(): boolean {
  return Platform.OS === "ios" ? Boolean(TextInput.State.currentlyFocusedInput()) : Keyboard.isVisible();
}

/** Calls back when someone has finished with the on-screen keyboard. Returns the function that stops listening. */
export function onKeyboardPutAway(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const watching = Keyboard.addListener("keyboardDidHide", () => {
    clearTimeout(timer);
    timer = setTimeout(() => isStillTyping() || listener(), HANDOVER_TIME);
  });
  return () => {
    clearTimeout(timer);
    watching.remove();
  };
}
