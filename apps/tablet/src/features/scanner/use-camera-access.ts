import { useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

export interface CameraAccess {
  state: "asking" | "ready" | "unavailable";
  /** For a camera that is allowed but won't start. */
  giveUp: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  const [isBroken, setBroken] = useState(false);

  // Someone may just have allowed the camera in the system's settings.
  useEffect(() => {
    const watching = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      setBroken(false);
      void readPermission();
    });
    return (): void => watching.remove();
  }, [readPermission]);

  const giveUp = (): void => setBroken(true);
  if (!permission) return { state: "asking", giveUp };
  return { state: permission.granted && !isBroken ? "ready" : "unavailable", giveUp };
}
