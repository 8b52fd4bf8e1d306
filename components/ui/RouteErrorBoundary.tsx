import type { ErrorBoundaryProps } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/EmptyState";
import { TopGlow } from "@/components/ui/TopGlow";
import { colors, layout } from "@/constants/designTokens";

/** Uses no context, because as the root layout's boundary it renders outside UiProvider. */
export function RouteErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <View style={styles.screen}>
      <TopGlow />
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="This screen couldn’t open. Your saved practice is safe."
        action={{ label: "Try again", onPress: () => void retry() }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: layout.screenPadding, backgroundColor: colors.background },
});
