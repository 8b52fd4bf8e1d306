import type { LucideIcon } from "lucide-react-native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileBraces from "lucide-react-native/icons/file-braces";
import Smartphone from "lucide-react-native/icons/smartphone";
import Table from "lucide-react-native/icons/table";
import Trash from "lucide-react-native/icons/trash";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Divider } from "@/components/ui/Divider";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useAccountDeletion } from "@/hooks/settings/useAccountDeletion";
import { useDataExport } from "@/hooks/settings/useDataExport";
import { useIsOnline } from "@/hooks/useConnection";
import type { ExportFormat } from "@/types/accountData";

const DELETION_EFFECTS: { icon: LucideIcon; text: string }[] = [
  { icon: EyeOff, text: "Your profile and posts disappear at once, and shared streaks end." },
  { icon: Smartphone, text: "Sign-in stops on every device, and this phone is cleared." },
  { icon: Trash, text: "Your sessions, recordings and messages are erased within 30 days." },
];

function getUnsyncedNotice(unsyncedCount: number): string {
  return unsyncedCount === 1
    ? "1 change hasn’t synced yet, so an export won’t include it."
    : `${unsyncedCount} changes haven’t synced yet, so an export won’t include them.`;
}

export function AccountDataScreen() {
  const { unsyncedCount, pendingFormat, exportData } = useDataExport();
  const { isDeleting, deleteAccount } = useAccountDeletion();
  const isOnline = useIsOnline();
  const isUnavailable = !isOnline || isDeleting || pendingFormat !== null;

  function renderExportButton(format: ExportFormat, label: string) {
    return (
      <Button
        variant="solid"
        label={format.toUpperCase()}
        aria-label={label}
        isLoading={pendingFormat === format}
        isDisabled={isUnavailable && pendingFormat !== format}
        onPress={() => exportData(format)}
      />
    );
  }

  return (
    <Screen header={<StackHeader title="Your data" />} gap="lg">
      <ConnectionBanner message="You’re offline. Connect to export your data or delete your account." />
      {unsyncedCount > 0 && (
        <Banner variant="accent" icon={CloudOff} message={getUnsyncedNotice(unsyncedCount)} />
      )}

      <Section title="Export my data">
        <Card variant="featured" gap="sm">
          <Column gap="xs">
            <Text variant="cardTitle">Your practice is yours</Text>
            <Text variant="supporting" tone="muted">
              Save a copy or send it to another app. Audio and video files aren’t included.
            </Text>
          </Column>
          <ListRow
            icon={Table}
            title="Sessions"
            subtitle="For a spreadsheet"
            trailing={renderExportButton("csv", "Export sessions as CSV")}
          />
          <Divider />
          <ListRow
            icon={FileBraces}
            title="Everything"
            subtitle="All your records"
            trailing={renderExportButton("json", "Export everything as JSON")}
          />
        </Card>
      </Section>

      <Section title="Delete account">
        <Card gap="lg">
          {DELETION_EFFECTS.map(({ icon, text }) => (
            <Row key={text} gap="md">
              <Icon icon={icon} tone="muted" />
              <Text variant="supporting" tone="muted" isFlexible>
                {text}
              </Text>
            </Row>
          ))}
          <Button
            variant="danger"
            label="Delete my account"
            isLoading={isDeleting}
            isDisabled={isUnavailable && !isDeleting}
            onPress={deleteAccount}
          />
        </Card>
      </Section>
    </Screen>
  );
}
