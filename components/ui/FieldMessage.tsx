import { Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { countCharacters } from "@/domain/text";

/** The counter appears when this fraction of `maxCharacters`, or less, remains. */
const COUNTER_THRESHOLD = 0.2;

type FieldMessageProps = {
  error?: string | null;
  hint?: string | null;
  text?: string;
  maxCharacters?: number;
};

function getRemainingCount(text: string, maxCharacters: number): number | null {
  const remainingCount = maxCharacters - countCharacters(text);
  return remainingCount <= maxCharacters * COUNTER_THRESHOLD ? remainingCount : null;
}

/** The line under a control: its error, or else its hint, and the character counter. */
export function FieldMessage({ error, hint, text = "", maxCharacters }: FieldMessageProps) {
  useAnnouncement(error);
  const remainingCount = maxCharacters === undefined ? null : getRemainingCount(text, maxCharacters);
  if (!error && !hint && remainingCount === null) return null;

  return (
    <Row gap="md" align="start">
      <Text role={error ? "alert" : undefined} variant="caption" tone={error ? "danger" : "muted"} isFlexible>
        {error || hint}
      </Text>
      {remainingCount !== null && (
        <Text variant="caption" tone={remainingCount < 0 ? "danger" : "muted"}>
          {remainingCount < 0 ? `${-remainingCount} too many` : `${remainingCount} left`}
        </Text>
      )}
    </Row>
  );
}
