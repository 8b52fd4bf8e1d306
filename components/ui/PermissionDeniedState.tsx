import type { LucideIcon } from "lucide-react-native";

import { EmptyState } from "@/components/ui/EmptyState";

type PermissionDeniedStateProps = {
  icon: LucideIcon;
  title: string;
  /** Why the feature needs the permission. */
  message: string;
  onOpenSettings: () => void;
  isCompact?: boolean;
};

export function PermissionDeniedState({ onOpenSettings, ...props }: PermissionDeniedStateProps) {
  return <EmptyState {...props} action={{ label: "Open settings", onPress: onOpenSettings }} />;
}
