import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/ui/Column";
import { Logo } from "@/components/ui/Logo";
import { Text } from "@/components/ui/Text";

const MAX_LOGO_SIZE = 248;

/** The logo takes the height that the text and the form leave, so nothing is cut off on a small phone. */
export function WelcomeHero() {
  const [logoSize, setLogoSize] = useState(0);

  return (
    <Column gap="xs" justify="center" isFlexible>
      <View style={styles.logoArea} onLayout={(event) => setLogoSize(event.nativeEvent.layout.height)}>
        <Column align="center" style={StyleSheet.absoluteFill}>
          <Logo size={logoSize} hasHalo />
        </Column>
      </View>
      <Text role="heading" variant="display" align="center">
        Sostenuto
      </Text>
      <Text variant="input" tone="muted" align="center">
        Practice, in good company.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  logoArea: { flexGrow: 1, maxHeight: MAX_LOGO_SIZE },
});
