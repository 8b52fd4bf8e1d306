import { useStore } from "zustand";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import type { SharedFile } from "@/device/sharing";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/hooks/useToday";
import type { ExportFormat } from "@/types/accountData";

const FILE_TYPES: Record<ExportFormat, { baseName: string; mimeType: string }> = {
  json: { baseName: "sostenuto-data", mimeType: "application/json" },
  csv: { baseName: "sostenuto-sessions", mimeType: "text/csv" },
};

export function useDataExport() {
  const { api, device } = useServices();
  const { syncQueue } = useStores().practiceLog;
  const today = useToday();
  const unsyncedCount = useStore(
    syncQueue,
    (state) => state.pendingWrites.length + state.refusedWrites.length,
  );
  const download = useAction((format: ExportFormat) => api.accountData.fetchExport(format));
  const sharing = useAction((file: SharedFile) => device.sharing.shareFile(file));

  function exportData(format: ExportFormat): void {
    const { baseName, mimeType } = FILE_TYPES[format];
    const name = `${baseName}-${today}.${format}`;
    // This callback does not run after an unmount, so no share sheet opens over another screen.
    download.mutate(format, { onSuccess: (content) => sharing.mutate({ name, mimeType, content }) });
  }

  return { unsyncedCount, pendingFormat: download.isPending ? download.variables : null, exportData };
}
