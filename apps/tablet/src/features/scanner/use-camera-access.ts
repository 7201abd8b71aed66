import { SECOND } from "@houselights/core/common/time";
import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

const RESTART_AFTER = 10 * SECOND;

export interface CameraAccess {
  state: "asking" | "ready" | "unavailable";
  onStarted: () => void;
  onFailed: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const [health, setHealth] = useState<"untried" | "working" | "interrupted" | "broken">("untried");

  // Someone may just have allowed the camera in the system's settings.
  useEffect(() => {
    const watching = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      setHealth((was) => (was === "broken" ? "untried" : was));
      void readPermission();
    });
    return (): void => watching.remove();
  }, [readPermission]);

  // iOS reports a passing reset of its media services as a failure, and nobody ever reopens a kiosk's app.
  useEffect(() => {
    if (health !== "interrupted") return undefined;
    const timer = setTimeout(() => setHealth("untried"), RESTART_AFTER);
    return (): void => clearTimeout(timer);
  }, [health]);

  const reports = {
    onStarted: (): void => setHealth((was) => (was === "untried" ? "working" : was)),
    onFailed: (): void => setHealth((was) => (was === "working" || was === "interrupted" ? "interrupted" : "broken")),
  };
  if (!permission) return { state: "asking", ...reports };
  const isUsable = permission.granted && (health === "untried" || health === "working");
  return { state: isUsable ? "ready" : "unavailable", ...reports };
}
