import KeyRound from "lucide-react-native/icons/key-round";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ErrorState } from "@/components/ui/ErrorState";
import { IconButton } from "@/components/ui/IconButton";
import { IconDisc } from "@/components/ui/IconDisc";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/context/ServicesContext";
import { toLocalDate } from "@/domain/calendar";
import { usePasskeys } from "@/hooks/settings/usePasskeys";
import { useIsOnline } from "@/hooks/useConnection";
import { useSettings } from "@/hooks/usePracticeLog";
import type { Passkey } from "@/types/passkey";
import { formatDate } from "@/utils/formatDate";
import { getUserMessage } from "@/utils/userMessages";

const EXPLANATION =
  "A passkey signs you in with your face, fingerprint or screen lock. Email codes keep working too.";

type PasskeyCardProps = { passkey: Passkey; isRemoving: boolean; onRemove: () => void };

function PasskeyCard({ passkey, isRemoving, onRemove }: PasskeyCardProps) {
  const { timeZone } = useSettings();
  const formatDay = (instant: number) =>
    formatDate(toLocalDate(new Date(instant), timeZone), { dateStyle: "medium" });
  const name = passkey.providerName ?? "Passkey";
  const usage = passkey.lastUsedAt === null ? "Not used yet" : `Last used ${formatDay(passkey.lastUsedAt)}`;

  return (
    <Card paddingVertical="xs">
      <ListRow
        leading={<IconDisc icon={KeyRound} />}
        title={name}
        subtitle={`Added ${formatDay(passkey.createdAt)}\n${usage}`}
        trailing={
          <IconButton
            icon={Trash}
            tone="muted"
            label={`Remove ${name}`}
            isDisabled={isRemoving}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
}

export function PasskeysScreen() {
  const { device } = useServices();
  const { query, isAdding, addPasskey, isRemoving, removePasskey } = usePasskeys();
  const isOnline = useIsOnline();

  function renderContent() {
    if (!isOnline) {
      return (
        <EmptyState
          icon={WifiOff}
          title="You’re offline"
          message="Connect to see and manage your passkeys."
        />
      );
    }
    if (query.isError)
      return <ErrorState message={getUserMessage(query.error)} onRetry={() => void query.refetch()} />;
    if (query.isPending) return <SkeletonRows count={2} />;
    if (query.data.length === 0)
      return <EmptyState icon={KeyRound} title="No passkeys yet" message={EXPLANATION} />;
    return (
      <>
        <Text tone="muted">{EXPLANATION}</Text>
        {query.data.map((passkey) => (
          <PasskeyCard
            key={passkey.id}
            passkey={passkey}
            isRemoving={isRemoving}
            onRemove={() => void removePasskey(passkey.id)}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      header={<StackHeader title="Passkeys" />}
      footer={
        device.passkeys.isSupported() && (
          <Button
            icon={Plus}
            label="Add a passkey"
            isLoading={isAdding}
            isDisabled={!isOnline}
            onPress={addPasskey}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
