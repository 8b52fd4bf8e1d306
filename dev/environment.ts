import { getPorts, type Ports } from "./ports";
import { LOOPBACK_HOST } from "./project";

// The launcher's variables reach every process that it starts: function workers, Jest and Playwright.

export function readPorts(): Ports {
  return getPorts(Number(process.env.PORT_OFFSET ?? 0));
}

/** The address at which the app reaches the services: loopback, unless `npm run dev` got --lan. */
export function readPublicHost(): string {
  return process.env.DEV_PUBLIC_HOST ?? LOOPBACK_HOST;
}

export function getLoopbackUrl(service: keyof Ports): string {
  return `http://${LOOPBACK_HOST}:${readPorts()[service]}`;
}
