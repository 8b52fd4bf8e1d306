import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Timer from "lucide-react-native/icons/timer";
import UserPlus from "lucide-react-native/icons/user-plus";
import { Fragment } from "react";

import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { ListRow } from "@/components/ui/ListRow";
import { PermissionDeniedState } from "@/components/ui/PermissionDeniedState";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useServices } from "@/context/ServicesContext";
import { useNotificationSettings } from "@/hooks/notifications/useNotificationSettings";
import type { LocalTime } from "@/types/common";
import { NOTIFICATION_KINDS, type NotificationKind } from "@/types/settings";

import { SettingsGroup } from "./SettingsGroup";

const INITIAL_REMINDER_TIME: LocalTime = "19:00";

const KIND_ROWS: Record<NotificationKind, { icon: LucideIcon; title: string; subtitle: string }> = {
  buddyStarted: { icon: Timer, title: "Buddy started practicing", subtitle: "At most once a day per buddy" },
  buddyRequest: { icon: UserPlus, title: "Buddy requests", subtitle: "When someone asks to connect" },
  message: { icon: MessageCircle, title: "Messages", subtitle: "Direct and group chats" },
  sharedStreakAtRisk: { icon: Flame, title: "Shared streaks", subtitle: "A nudge while there’s still time" },
};

export function NotificationSettingsScreen() {
  const { TimeField } = useServices().device.timePicker;
  const settings = useNotificationSettings();
  const { permission, reminderTime, setReminderTime } = settings;
  const isDenied = permission === "denied";

  return (
    <Screen header={<StackHeader title="Notifications" />} gap="lg">
      {isDenied && (
        <PermissionDeniedState
          isCompact
          icon={BellOff}
          title="Notifications are off"
          message="Allow them in your phone’s settings to get reminders and hear from buddies."
          onOpenSettings={settings.openSystemSettings}
        />
      )}
      {permission === "undetermined" && (
        <Banner
          variant="accent"
          icon={Bell}
          message="Notifications need your permission."
          action={{ label: "Allow", onPress: settings.requestPermission }}
        />
      )}

      <SettingsGroup title="Your practice">
        <SwitchRow
          icon={Bell}
          title="Daily reminder"
          subtitle="Skipped once you’ve practiced"
          value={reminderTime !== null}
          isDisabled={isDenied}
          onChange={(isOn) => setReminderTime(isOn ? INITIAL_REMINDER_TIME : null)}
        />
        {reminderTime !== null && (
          <ListRow
            icon={Clock}
            title="Time"
            trailing={
              <Column paddingVertical="sm">
                <TimeField label="Reminder time" value={reminderTime} onChange={setReminderTime} />
              </Column>
            }
          />
        )}
      </SettingsGroup>

      <Section title="Your buddies">
        <Card gap="none" paddingVertical="xs">
          {NOTIFICATION_KINDS.map((kind, index) => (
            <Fragment key={kind}>
              {index > 0 && <Divider />}
              <SwitchRow
                {...KIND_ROWS[kind]}
                value={settings.isKindEnabled(kind)}
                isDisabled={isDenied}
                onChange={(isOn) => settings.setKindEnabled(kind, isOn)}
              />
            </Fragment>
          ))}
        </Card>
        <FieldMessage hint="While your timer is running, the app shows no banners." />
      </Section>
    </Screen>
  );
}
