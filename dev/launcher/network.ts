import type { NetworkInterfaceInfo } from "node:os";

import { LOOPBACK_HOST } from "@/dev/project";
import { CommandError } from "@/scripts/runCommand";

export type Network = {
  /** The address on which the services that a phone calls listen. */
  bindHost: string;
  /** The address at which the app reaches them. */
  publicHost: string;
};

export const LOOPBACK_NETWORK: Network = { bindHost: LOOPBACK_HOST, publicHost: LOOPBACK_HOST };

// Home routers use the first range; VPNs and containers favor the other two.
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|utun|tun|tap|wg)/;

/** Chooses the private IPv4 address at which a phone on the same Wi-Fi reaches this computer. */
export function selectLanNetwork(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): Network {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, entries = []]) => entries.map((entry) => entry.address));
  const [publicHost] = PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)));
  if (!publicHost) {
    throw new CommandError(
      "--lan found no private IPv4 address. Connect this computer to the phone's Wi-Fi.",
    );
  }
  return { bindHost: "0.0.0.0", publicHost };
}
