import { RecordingCard } from "@/components/recordings/RecordingCard";
import { Column } from "@/components/ui/Column";
import { Section } from "@/components/ui/Section";
import { useSessionRecordings } from "@/hooks/recordings/useSessionRecordings";

/** Renders nothing for a session without an attached recording. */
export function SessionRecordings({ sessionId }: { sessionId: string }) {
  const recordings = useSessionRecordings(sessionId);
  if (recordings.length === 0) return null;

  return (
    <Section title="Recordings">
      <Column gap="sm">
        {recordings.map((recording) => (
          <RecordingCard key={recording.id} recording={recording} />
        ))}
      </Column>
    </Section>
  );
}
