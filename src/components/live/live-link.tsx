"use client";

import { SECOND } from "@houselights/core/common/time";
import { SOCKET_UNAUTHORISED } from "@houselights/core/device/socket";
import { type ServerToStaffEvents, STAFF_NAMESPACE } from "@houselights/core/venues/live-topics";
import { WifiOff } from "lucide-react";
import { type ReactNode, useEffect, useState } from "react";
import { io, type Socket } from "socket.io-client";
import { announceChange, RefreshOn } from "./live-topics";
import { retryPageReads } from "./page-reads";
import { useCatchingUp } from "./use-catching-up";

/** Holds the dashboard's one socket, and says so while it or the server is down. */
export function LiveLink(): ReactNode {
  const [isDown, setDown] = useState(false);
  const isHealthy = useCatchingUp();
  useEffect(() => retryPageReads(), []);

  useEffect(() => {
    const socket: Socket<ServerToStaffEvents> = io(STAFF_NAMESPACE, { transports: ["websocket"], timeout: 5 * SECOND });
    socket.on("changed", announceChange);
    socket.on("connect", () => {
      setDown(false);
      // This also covers the moment between the page being rendered and its first connection.
      announceChange();
      // Asking for the session renews its cookie, so a desk in daily use stays signed in.
      fetch("/api/auth/get-session").catch(() => undefined);
    });
    socket.on("disconnect", (reason) => {
      if (reason === "io server disconnect") socket.connect();
      else setDown(socket.active);
    });
    // Refused means signed out or removed. Reading the page again leads to wherever they now belong.
    socket.on("connect_error", ({ message }) => (message === SOCKET_UNAUTHORISED ? announceChange() : setDown(true)));
    return (): void => void socket.disconnect();
  }, []);

  return (
    <div role="status">
      <RefreshOn topics={[]} />
      {(isDown || !isHealthy) && (
        <p className="flex items-center justify-center gap-x2 bg-bg-warning-weak px-x4 py-x2 t4-medium text-fg-warning-contrast">
          <WifiOff className="size-4 shrink-0" />
          Reconnecting. This page may be out of date.
        </p>
      )}
    </div>
  );
}
