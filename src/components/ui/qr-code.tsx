"use client";

import { QRCodeSVG } from "qrcode.react";
import type { ReactNode } from "react";

export function QrCode({ value, label, size }: { value: string; label: string; size: number }): ReactNode {
  return <QRCodeSVG value={value} title={label} size={size} level="M" marginSize={2} className="shrink-0" />;
}
