import { zodResolver } from "@hookform/resolvers/zod";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useToast } from "@/context/ToastContext";
import { getWinId } from "@/domain/posts";
import { countCharacters } from "@/domain/text";
import { useCachedRecordings } from "@/hooks/recordings/useRecordings";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { type WinInput, winInputSchema } from "@/types/post";

import { PUBLIC_WINS_QUERY_KEY } from "./queryKeys";

const winFormSchema = winInputSchema.omit({ recordingId: true });

/** It starts with the uploaded recording of the session `sessionId`, if there is one. */
export function useWinForm(sessionId: string | null) {
  const { api, device } = useServices();
  const { uid } = useStores();
  const queryClient = useQueryClient();
  const showToast = useToast();
  // The id is fixed when the form opens, so a double tap or a retry creates one win.
  const [postId] = useState(() => getWinId(uid, device.createId()));
  const { control, handleSubmit } = useForm<Omit<WinInput, "recordingId">>({
    resolver: zodResolver(winFormSchema),
    defaultValues: { text: "", visibility: "buddies" },
  });
  const sessionRecording = useCachedRecordings().find(
    (candidate) => sessionId !== null && candidate.sessionId === sessionId && candidate.isUploaded,
  );
  const [recording, setRecording] = useState(sessionRecording ?? null);

  const share = useAction((input: WinInput) => api.posts.createWin(postId, input), {
    onSuccess() {
      device.haptics.playSuccess();
      showToast("Win shared", { variant: "success" });
      void queryClient.invalidateQueries({ queryKey: PUBLIC_WINS_QUERY_KEY });
    },
  });

  const hasText = countCharacters(useWatch({ control, name: "text" })) > 0;
  useDiscardGuard(hasText && !share.isSuccess);
  // Leaving from an effect lets the guard turn off first.
  useEffect(() => {
    if (share.isSuccess) router.dismissTo("/feed");
  }, [share.isSuccess]);

  return {
    control,
    recording,
    setRecording,
    isSharing: share.isPending,
    submitForm: handleSubmit((values) => share.mutate({ ...values, recordingId: recording?.id ?? null })),
  };
}
