import { Redirect } from "expo-router";
import AudioLines from "lucide-react-native/icons/audio-lines";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { List } from "@/components/ui/List";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { navigateBack } from "@/hooks/navigateBack";
import { useRecordingActions } from "@/hooks/recordings/useRecordingActions";
import { useRecordings } from "@/hooks/recordings/useRecordings";
import { usePiece, useRecentSessions } from "@/hooks/usePracticeLog";
import { formatDuration } from "@/utils/formatDuration";
import { joinDetails } from "@/utils/labels";

import { RecordButtons } from "./RecordButtons";
import { RecordingOption } from "./RecordingOption";

/** Chooses the recordings of one session, or records a new one for it. Each tap saves. */
export function AttachRecordingScreen({ sessionId }: { sessionId: string | null }) {
  const session = useRecentSessions().find(({ id }) => id === sessionId);
  const piece = usePiece(session?.pieceId ?? null);
  const { recordings, pagingProps } = useRecordings();
  const { attachToSession, updateRecording } = useRecordingActions();

  if (!session) return <Redirect href="/journal" />;

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title="Attach recording"
          subtitle={joinDetails(piece?.title, formatDuration(session.durationSec))}
          action={<Button variant="text" label="Done" onPress={navigateBack} />}
        />
      }
      footer={<RecordButtons links={{ pieceId: session.pieceId, sessionId }} />}
    >
      <List
        {...pagingProps}
        items={recordings}
        getKey={(recording) => recording.id}
        scrollAnchor="none"
        renderItem={(recording) => (
          <RecordingOption
            role="checkbox"
            recording={recording}
            isSelected={recording.sessionId === sessionId}
            onPress={() =>
              recording.sessionId === sessionId
                ? updateRecording(recording, { sessionId: null })
                : attachToSession(recording, session)
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={AudioLines}
            title="No recordings yet"
            message="Record a take now to keep it with this session."
          />
        }
      />
    </Screen>
  );
}
