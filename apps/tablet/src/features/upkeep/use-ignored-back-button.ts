import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Unanswered, Android's back button leaves the app. */
export function useIgnoredBackButton(): void {
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const answering = BackHandler.addEventListener("hardwareBackPress", () => true);
    return (): void => answering.remove();
  }, []);
}
