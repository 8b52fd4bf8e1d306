import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import Bell from "lucide-react-native/icons/bell";
import Compass from "lucide-react-native/icons/compass";
import Database from "lucide-react-native/icons/database";
import FileText from "lucide-react-native/icons/file-text";
import KeyRound from "lucide-react-native/icons/key-round";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import LogOut from "lucide-react-native/icons/log-out";
import Mail from "lucide-react-native/icons/mail";
import Radio from "lucide-react-native/icons/radio";
import Shield from "lucide-react-native/icons/shield";
import Sparkles from "lucide-react-native/icons/sparkles";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useSettingsScreen } from "@/hooks/settings/useSettingsScreen";
import { useSignOut } from "@/hooks/settings/useSignOut";
import { formatTime } from "@/utils/formatDate";

import { DailyGoalRow } from "./DailyGoalRow";
import { SettingsGroup } from "./SettingsGroup";
import { TimeZoneRow } from "./TimeZoneRow";

export function SettingsScreen() {
  const {
    settings,
    profile,
    email,
    reminderTime,
    isPasskeySupported,
    supportEmail,
    updateSettings,
    contactSupport,
  } = useSettingsScreen();
  const { signOut, isSigningOut } = useSignOut();

  return (
    <Screen header={<StackHeader title="Settings" />} gap="lg">
      <ConnectionBanner message="You’re offline. Your changes will sync later." />
      <Card variant="featured" paddingVertical="xs">
        <ListRow
          leading={<MusicianAvatar profile={profile} size="lg" />}
          title={profile.displayName}
          titleVariant="cardTitle"
          subtitle={`@${profile.handle}`}
          subtitleLineCount={1}
          aria-label="Edit profile"
          onPress={() => router.push("/profile/edit")}
        />
      </Card>

      <SettingsGroup title="Practice">
        <DailyGoalRow
          value={settings.dailyGoalMin}
          onChange={(dailyGoalMin) => updateSettings({ dailyGoalMin })}
        />
        <ListRow icon={Sparkles} title="Daily Spark" onPress={() => router.push("/settings/spark")} />
        <ListRow
          icon={Bell}
          title="Notifications"
          subtitle={
            reminderTime === null ? "Daily reminder is off" : `Daily reminder at ${formatTime(reminderTime)}`
          }
          onPress={() => router.push("/settings/notifications")}
        />
        <TimeZoneRow value={settings.timeZone} onChange={(timeZone) => updateSettings({ timeZone })} />
      </SettingsGroup>

      <SettingsGroup title="Privacy">
        <SwitchRow
          icon={Compass}
          title="Appear in Discover"
          subtitle="Other musicians can find you"
          value={settings.isDiscoverable}
          onChange={(isDiscoverable) => updateSettings({ isDiscoverable })}
        />
        <SwitchRow
          icon={Radio}
          title="Share my practice"
          subtitle="Buddies see when you play"
          value={settings.sharesActivity}
          onChange={(sharesActivity) => updateSettings({ sharesActivity })}
        />
        <ListRow icon={Ban} title="Blocked people" onPress={() => router.push("/settings/blocked")} />
      </SettingsGroup>

      <SettingsGroup title="Account">
        {email !== null && <ListRow icon={Mail} title="Email" subtitle={email} subtitleLineCount={1} />}
        {isPasskeySupported && (
          <ListRow icon={KeyRound} title="Passkeys" onPress={() => router.push("/settings/passkeys")} />
        )}
        <ListRow
          icon={Database}
          title="Your data"
          subtitle="Export a copy, or delete your account"
          onPress={() => router.push("/settings/data")}
        />
      </SettingsGroup>

      <SettingsGroup title="About">
        <ListRow icon={LifeBuoy} title="Contact support" subtitle={supportEmail} onPress={contactSupport} />
        <ListRow icon={FileText} title="Terms" onPress={() => router.push("/legal/terms")} />
        <ListRow icon={Shield} title="Privacy policy" onPress={() => router.push("/legal/privacy")} />
      </SettingsGroup>

      <Button variant="secondary" icon={LogOut} label="Sign out" isLoading={isSigningOut} onPress={signOut} />
    </Screen>
  );
}
