import type { Connectivity } from "@/device/connectivity";
import type { KeepAwake } from "@/device/keepAwake";
import type { Sharing } from "@/device/sharing";

export const browserConnectivity: Connectivity = {
  subscribe(onChange) {
    const reportStatus = () => onChange({ isConnected: navigator.onLine, isCellular: false });
    const controller = new AbortController();
    window.addEventListener("online", reportStatus, { signal: controller.signal });
    window.addEventListener("offline", reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};

/** A browser refuses a wake lock to a hidden or headless page, so the preview takes none. */
export const browserKeepAwake: KeepAwake = { acquire: () => () => undefined };

/** Desktop browsers have no share sheet, so the preview logs a text and downloads a file. */
export const browserSharing: Sharing = {
  shareText: async (text) => console.info(`Shared: ${text}`),

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteSharedFiles: async () => undefined,
};
