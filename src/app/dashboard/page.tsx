import { redirect } from "next/navigation";
import { staffWhoMay } from "@/actions/support/current-staff";

export default async function HomePage(): Promise<never> {
  await staffWhoMay("dashboard.open");
  redirect("/dashboard/screens");
}
