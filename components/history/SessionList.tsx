import { type ReactElement, useState } from "react";

import { List } from "@/components/ui/List";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import type { HistoryRow } from "@/domain/history";
import { useSessionHistory } from "@/hooks/history/useSessionHistory";
import { useToday } from "@/hooks/useToday";
import type { Session } from "@/types/session";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";

import { GroupHeading } from "./GroupHeading";
import { HistoryEntry } from "./HistoryEntry";
import { SessionEditSheet } from "./SessionEditSheet";

type SessionListProps = {
  /** Null lists every session. */
  pieceId: string | null;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** Sessions by day, the newest first. A tap edits one. */
export function SessionList({ pieceId, header, emptyState }: SessionListProps) {
  const today = useToday();
  const history = useSessionHistory(pieceId);
  const [editor, setEditor] = useState<{ session: Session; isOpen: boolean } | null>(null);

  function renderRow(row: HistoryRow) {
    if (row.kind === "day") {
      return (
        <GroupHeading title={formatRelativeDate(row.date, today)} detail={formatDuration(row.totalSec)} />
      );
    }
    const { session } = row;
    return (
      <HistoryEntry
        session={session}
        showsPiece={pieceId === null}
        onPress={() => setEditor({ session, isOpen: true })}
      />
    );
  }

  return (
    <>
      <List
        {...history}
        header={header}
        getKey={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={renderRow}
        scrollAnchor="none"
        skeleton={<SkeletonRows hasAvatar={false} />}
        emptyState={emptyState}
      />
      {editor && (
        <SessionEditSheet
          key={editor.session.id}
          {...editor}
          onClose={() => setEditor({ ...editor, isOpen: false })}
          onClosed={() => setEditor(null)}
        />
      )}
    </>
  );
}
