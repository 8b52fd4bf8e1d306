import CloudOff from "lucide-react-native/icons/cloud-off";

import { EmptyState } from "@/components/ui/EmptyState";
import { useAnnouncement } from "@/components/ui/useAnnouncement";

type ErrorStateProps = { title?: string; message: string; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ title, message, onRetry, isCompact }: ErrorStateProps) {
  useAnnouncement(message);

  return (
    <EmptyState
      icon={CloudOff}
      title={title}
      message={message}
      action={{ label: "Try again", onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
