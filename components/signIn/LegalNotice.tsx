import { Link } from "expo-router";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui/Text";

export function LegalNotice() {
  return (
    <Text variant="caption" tone="muted" align="center">
      By continuing you accept the{" "}
      <Link href="/legal/terms" style={styles.link}>
        Terms
      </Link>{" "}
      and{" "}
      <Link href="/legal/privacy" style={styles.link}>
        Privacy&nbsp;policy
      </Link>
      .
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});
