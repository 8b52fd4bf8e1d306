import { NotificationSettingsScreen } from "@/components/settings/NotificationSettingsScreen";

export default function NotificationSettingsRoute() {
  return <NotificationSettingsScreen />;
}
