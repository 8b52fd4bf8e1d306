import { router } from "expo-router";
import History from "lucide-react-native/icons/history";
import Plus from "lucide-react-native/icons/plus";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";

import { SessionList } from "./SessionList";

export function HistoryScreen() {
  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="History"
          action={<IconButton icon={Plus} label="Quick log" onPress={() => router.push("/quick-log")} />}
        />
      }
    >
      <ConnectionBanner />
      <SessionList
        pieceId={null}
        emptyState={
          <EmptyState
            icon={History}
            title="No sessions yet"
            message="Every session you time or log is kept here, day by day."
            action={{ label: "Start practice", onPress: () => router.dismissTo("/practice") }}
          />
        }
      />
    </Screen>
  );
}
