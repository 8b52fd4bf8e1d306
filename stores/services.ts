import type { Api } from "@/api/createApi";
import type { Device } from "@/device/createDevice";
import type { Clock } from "@/types/common";

/** Everything that the app takes from outside. The production and dev entries each pass their own. */
export interface Services {
  api: Api;
  device: Device;
  clock: Clock;
  supportEmail: string;
}
