import CloudCheck from "lucide-react-native/icons/cloud-check";
import { router } from "expo-router";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useRefusedWrites } from "@/hooks/sync/useRefusedWrites";

import { ConnectionBanner } from "./ConnectionBanner";
import { RefusedWriteCard } from "./RefusedWriteCard";

export function RefusedWritesScreen() {
  const refusedWrites = useRefusedWrites();

  return (
    <Screen header={<StackHeader title="Couldn’t sync" />}>
      <ConnectionBanner />
      {refusedWrites.length === 0 ? (
        <EmptyState
          icon={CloudCheck}
          title="All clear"
          message="Nothing needs your attention."
          action={{ label: "Go to Home", onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <Text tone="muted">
          These changes didn’t reach your account. They stay on this phone until you try again or discard
          them.
        </Text>
      )}
      {refusedWrites.map((write) => (
        <RefusedWriteCard key={`${write.collection}/${write.id}`} write={write} />
      ))}
    </Screen>
  );
}
