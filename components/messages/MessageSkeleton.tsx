import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Skeleton } from "@/components/ui/Skeleton";
import { controlSizes } from "@/constants/designTokens";

const BUBBLES = [
  { width: "62%", justify: "start" },
  { width: "44%", justify: "end" },
  { width: "72%", justify: "start" },
  { width: "54%", justify: "end" },
] as const;

export function MessageSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md" justify="end" isFlexible>
      {BUBBLES.map(({ width, justify }) => (
        <Row key={width} justify={justify}>
          <Skeleton width={width} height={controlSizes.touchTarget} radius="bubble" />
        </Row>
      ))}
    </Column>
  );
}
