import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { useIsOnline } from "@/hooks/useConnection";

/** The offline banner, while the app is offline. */
export function ConnectionBanner({ message }: { message?: string }) {
  return useIsOnline() ? null : <OfflineBanner message={message} />;
}
