import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={Compass}
        title="Nothing here"
        message="That link doesn’t lead anywhere in Sostenuto."
        action={{ label: "Go to Home", onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
