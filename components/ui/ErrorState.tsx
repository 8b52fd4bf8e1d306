import CloudOff from "lucide-react-native/icons/cloud-off";

import { EmptyState } from "@/components/ui/EmptyState";
import { useAnnouncement } from "@/components/ui/useAnnouncement";

type ErrorStateProps = { message: string; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ message, onRetry, isCompact }: ErrorStateProps) {
  useAnnouncement(message);

  return (
    <EmptyState
      icon={CloudOff}
      title={isCompact ? undefined : "Couldn’t load this"}
      message={message}
      action={{ label: "Try again", onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
