import Bell from "lucide-react-native/icons/bell";

import { DailyGoalRow } from "@/components/settings/DailyGoalRow";
import { TimeZoneRow } from "@/components/settings/TimeZoneRow";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { IconDisc } from "@/components/ui/IconDisc";
import { Text } from "@/components/ui/Text";
import type { Onboarding } from "@/hooks/onboarding/useOnboarding";

export function RoutineStep({ onboarding }: { onboarding: Onboarding }) {
  const { draft, timeZone, updateDraft, canRequestPermission } = onboarding;

  return (
    <>
      <Column gap="sm">
        <Card gap="none" paddingVertical="xs">
          <DailyGoalRow
            value={draft.dailyGoalMin}
            onChange={(dailyGoalMin) => updateDraft({ dailyGoalMin })}
          />
          <Divider />
          <TimeZoneRow value={timeZone} onChange={(name) => updateDraft({ timeZone: name })} />
        </Card>
        <FieldMessage hint="Your practice day ends at midnight in this time zone." />
      </Column>
      {canRequestPermission && (
        <Card variant="featured">
          <IconDisc icon={Bell} />
          <Column gap="xs">
            <Text role="heading" variant="cardTitle">
              Hear from your buddies
            </Text>
            <Text variant="supporting" tone="muted">
              Know when a buddy starts playing or writes to you. You choose which notifications you get, and
              can add a daily reminder in Settings.
            </Text>
          </Column>
        </Card>
      )}
    </>
  );
}
