import { SparkSettingsScreen } from "@/components/settings/SparkSettingsScreen";

export default function SparkSettingsRoute() {
  return <SparkSettingsScreen />;
}
