"use client";

import type { ReactNode } from "react";
import RootError from "./error";
import "./globals.css";

/** Stands in for the root layout when that is what failed. */
export default function GlobalError({ reset }: { reset: () => void }): ReactNode {
  return (
    <html lang="en">
      <body>
        <title>Houselights</title>
        <RootError reset={reset} />
      </body>
    </html>
  );
}
