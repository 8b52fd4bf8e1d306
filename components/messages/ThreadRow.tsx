import { router } from "expo-router";
import BellOff from "lucide-react-native/icons/bell-off";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactNode } from "react";

import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { CountBadge } from "@/components/ui/CountBadge";
import { Icon } from "@/components/ui/Icon";
import { IconDisc } from "@/components/ui/IconDisc";
import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useStores } from "@/context/StoresContext";
import { getPartnerId, type ThreadSummary } from "@/domain/threads";
import { useSettings } from "@/hooks/usePracticeLog";
import { useProfile, useProfiles } from "@/hooks/useProfile";
import { useToday } from "@/hooks/useToday";
import { formatActivityTime, formatGroupName, formatMemberName } from "@/utils/formatThread";
import { getFirstName } from "@/utils/labels";

import { MemberAvatar } from "./MemberAvatar";

type ThreadRowProps = { summary: ThreadSummary };

function usePreviewText({ thread, preview }: ThreadSummary): string {
  const isOwn = preview?.senderId === useStores().uid;
  const [sender] = useProfiles(
    preview !== null && thread.kind === "group" && !isOwn ? [preview.senderId] : [],
  );
  if (!preview?.excerpt) return "No messages yet";
  if (isOwn) return `You: ${preview.excerpt}`;
  return sender ? `${getFirstName(sender.displayName)}: ${preview.excerpt}` : preview.excerpt;
}

function ThreadCard({ summary, title, avatar }: ThreadRowProps & { title: string; avatar: ReactNode }) {
  const { thread, preview, unreadCount, isMuted } = summary;
  const { timeZone } = useSettings();
  const today = useToday();
  const previewText = usePreviewText(summary);
  const time = preview && formatActivityTime(preview.sentAt, today, timeZone);
  const isUnread = unreadCount > 0;

  return (
    <Card
      paddingVertical="md"
      aria-label={[title, isUnread && `${unreadCount} unread`, isMuted && "muted", previewText, time]
        .filter(Boolean)
        .join(", ")}
      onPress={() => router.push(`/threads/${thread.id}`)}
    >
      <Row gap="md">
        {avatar}
        <Column isFlexible gap="xxs">
          <Row gap="sm" align="baseline">
            <Text variant="bodyStrong" numberOfLines={1} isFlexible>
              {title}
            </Text>
            <Text variant="caption" tone={isUnread && !isMuted ? "accent" : "faint"}>
              {time}
            </Text>
          </Row>
          <Row gap="sm">
            <Text variant="supporting" tone={isUnread ? "default" : "muted"} numberOfLines={1} isFlexible>
              {previewText}
            </Text>
            {isMuted && <Icon icon={BellOff} size="xs" tone="faint" />}
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

function DirectThreadRow({ summary, partnerId }: ThreadRowProps & { partnerId: string }) {
  const title = formatMemberName(useProfile(partnerId));
  return <ThreadCard summary={summary} title={title} avatar={<MemberAvatar uid={partnerId} />} />;
}

export function ThreadRow({ summary }: ThreadRowProps) {
  const partnerId = getPartnerId(summary.thread, useStores().uid);
  if (partnerId !== null) return <DirectThreadRow summary={summary} partnerId={partnerId} />;
  return (
    <ThreadCard
      summary={summary}
      title={formatGroupName(summary.thread)}
      avatar={<IconDisc icon={UsersRound} />}
    />
  );
}
