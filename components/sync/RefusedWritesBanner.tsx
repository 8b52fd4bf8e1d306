import { router } from "expo-router";
import CloudAlert from "lucide-react-native/icons/cloud-alert";

import { Banner } from "@/components/ui/Banner";
import { useRefusedWrites } from "@/hooks/sync/useRefusedWrites";
import { formatQuantity } from "@/utils/formatDuration";

export function RefusedWritesBanner() {
  const refusedCount = useRefusedWrites().length;
  if (refusedCount === 0) return null;
  return (
    <Banner
      variant="danger"
      icon={CloudAlert}
      message={`Couldn’t sync ${formatQuantity(refusedCount, "change")}`}
      action={{ label: "Review", onPress: () => router.push("/sync") }}
    />
  );
}
