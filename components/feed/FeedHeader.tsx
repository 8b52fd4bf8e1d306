import { router } from "expo-router";
import Search from "lucide-react-native/icons/search";
import UserPlus from "lucide-react-native/icons/user-plus";
import { StyleSheet, View } from "react-native";

import { ProfileButton } from "@/components/navigation/ProfileButton";
import { CountBadge } from "@/components/ui/CountBadge";
import { IconButton } from "@/components/ui/IconButton";
import { TabHeader } from "@/components/ui/TabHeader";
import { spacing } from "@/constants/designTokens";
import { useRequestProfiles } from "@/hooks/buddies/useBuddies";
import { formatQuantity } from "@/utils/formatDuration";

export function FeedHeader() {
  const requestCount = useRequestProfiles("incomingRequest").length;

  return (
    <TabHeader
      title="Feed"
      actions={
        <>
          <IconButton
            variant="framed"
            icon={Search}
            label="Discover"
            onPress={() => router.push("/discover")}
          />
          <View>
            <IconButton
              variant="framed"
              icon={UserPlus}
              label={requestCount === 0 ? "Buddies" : `Buddies, ${formatQuantity(requestCount, "request")}`}
              onPress={() => router.push("/buddies")}
            />
            <View aria-hidden style={styles.badge}>
              <CountBadge count={requestCount} />
            </View>
          </View>
          <ProfileButton />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -spacing.xs, right: -spacing.xs, pointerEvents: "none" },
});
