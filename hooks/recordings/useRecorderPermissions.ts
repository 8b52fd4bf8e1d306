import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "@/context/ServicesContext";
import type { Device } from "@/device/createDevice";
import type { RecordingKind } from "@/types/recording";

export type DeniedPermission = "camera" | "microphone";

async function findDeniedPermission(
  { audio, recording: { camera } }: Device,
  kind: RecordingKind,
  shouldAsk: boolean,
): Promise<DeniedPermission | null> {
  if (kind === "video" && !(await (shouldAsk ? camera.requestPermission() : camera.hasPermission()))) {
    return "camera";
  }
  const permission = await audio.getMicrophonePermission();
  if (permission === "granted") return null;
  const canAsk = shouldAsk || permission === "undetermined";
  return canAsk && (await audio.requestMicrophonePermission()) === "granted" ? null : "microphone";
}

/** Asks once for what `kind` needs. After a denial it checks again whenever the user returns from the settings. */
export function useRecorderPermissions(kind: RecordingKind) {
  const { device } = useServices();
  const query = useQuery({
    queryKey: ["recorderPermissions", kind],
    // Android's prompt itself moves the app to the background and back, so a repeated check must not ask.
    queryFn: ({ client, queryKey }) =>
      findDeniedPermission(device, kind, client.getQueryData(queryKey) === undefined),
    networkMode: "always",
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const { data: deniedPermission = null, refetch } = query;

  useEffect(() => {
    if (deniedPermission === null) return;
    return device.appState.subscribe((isForeground) => {
      if (isForeground) void refetch();
    });
  }, [device, deniedPermission, refetch]);

  return {
    isGranted: query.data === null,
    deniedPermission,
    hasFailed: query.isError,
    retry: () => void refetch(),
  };
}
