import type { Metadata } from "next";
import { connection } from "next/server";
import type { ReactNode } from "react";
import { Toaster } from "sonner";
import "./globals.css";

export const metadata: Metadata = {
  title: { default: "Houselights", template: "%s · Houselights" },
  description: "Self check-in kiosks, kitchen displays and scoreboards for your venue.",
};

export default async function RootLayout({ children }: { children: ReactNode }): Promise<ReactNode> {
  // Each response has its own script nonce, so no page can be rendered ahead of time.
  await connection();
  return (
    <html lang="en">
      <body>
        {children}
        <Toaster position="bottom-center" theme="dark" style={{ fontFamily: "inherit" }} />
      </body>
    </html>
  );
}
