import type { Ports } from "@/dev/ports";
import { LOOPBACK_HOST } from "@/dev/project";

import type { Network } from "./network";

export type TestLogin = { email: string; description: string };

export function formatInstructions({ publicHost }: Network, ports: Ports, testLogins: TestLogin[]): string {
  const phoneLine =
    publicHost === LOOPBACK_HOST
      ? "restart with: npm run dev -- --lan"
      : `scan Metro's QR code, or open exp://${publicHost}:${ports.app} in Expo Go`;
  const appPorts = [ports.app, ports.auth, ports.firestore, ports.functions, ports.storage];
  const emailWidth = Math.max(...testLogins.map(({ email }) => email.length));
  return [
    "",
    "Sostenuto is running. Ctrl-C stops everything and discards the data.",
    "",
    `  Browser preview   http://localhost:${ports.app}`,
    "  iOS Simulator     press i",
    `  Android emulator  run: for port in ${appPorts.join(" ")}; do adb reverse tcp:$port tcp:$port; done`,
    "                    then press a",
    `  Phone on Wi-Fi    ${phoneLine}`,
    "",
    "Test logins. Each sign-in code is printed here; any other address creates a new account.",
    "",
    ...testLogins.map(({ email, description }) => `  ${email.padEnd(emailWidth)}  ${description}`),
    "",
  ].join("\n");
}
