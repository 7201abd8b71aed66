"use client";

import type { ReactNode } from "react";
import { onDemand } from "./on-demand";

export type { ModalProps } from "./modal-window";

export const Modal = onDemand(async () => (await import("./modal-window")).ModalWindow);

export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <div className="flex flex-wrap justify-end gap-x2">{children}</div>;
}
