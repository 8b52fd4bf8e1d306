import Ban from "lucide-react-native/icons/ban";

import { SparkInterestRows } from "@/components/spark/SparkInterestRows";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useSparkPreferences } from "@/hooks/spark/useSparkPreferences";
import { SPARK_TYPES } from "@/types/settings";
import { SPARK_TYPE_LABELS } from "@/utils/labels";

export function SparkSettingsScreen() {
  const { preferences, toggleType } = useSparkPreferences();

  return (
    <Screen header={<StackHeader title="Daily Spark" />} gap="lg">
      <Text tone="muted">
        One small idea each day, chosen for your instruments and level. Changes apply from your next Spark.
      </Text>

      <Section title="Your interests">
        <SparkInterestRows
          interests={preferences.sparkInterests}
          onToggle={(type) => toggleType("sparkInterests", type)}
        />
        <FieldMessage
          hint={
            preferences.sparkInterests.length === 0
              ? "With none picked, you get a little of everything."
              : "Your Sparks take turns among these."
          }
        />
      </Section>

      <Section title="Never suggest">
        <ChipGroup label="Never suggest">
          {SPARK_TYPES.map((type) => (
            <Chip
              key={type}
              label={SPARK_TYPE_LABELS[type]}
              icon={preferences.excludedSparkTypes.includes(type) ? Ban : undefined}
              aria-label={`Never suggest ${SPARK_TYPE_LABELS[type].toLowerCase()}`}
              isSelected={preferences.excludedSparkTypes.includes(type)}
              onPress={() => toggleType("excludedSparkTypes", type)}
            />
          ))}
        </ChipGroup>
      </Section>
    </Screen>
  );
}
