import Constants from "expo-constants";
import { modelName, osName, osVersion } from "expo-device";
import { Platform } from "react-native";

export interface DeviceInfo {
  model: string;
  os: string;
  appVersion: string;
}

export function deviceInfo(): DeviceInfo {
  // Some Android tablets give a whole build fingerprint as the system's name.
  const system = Platform.OS === "android" ? "Android" : osName;
  return {
    model: modelName ?? "Unknown model",
    os: [system ?? "Unknown system", osVersion].filter(Boolean).join(" "),
    appVersion: Constants.expoConfig?.version ?? "Unknown",
  };
}
