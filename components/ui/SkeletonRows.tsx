import { Card } from "@/components/ui/Card";
import { Column } from "@/components/ui/Column";
import { Row } from "@/components/ui/Row";
import { Skeleton } from "@/components/ui/Skeleton";
import { avatarSizes } from "@/constants/designTokens";

type SkeletonRowsProps = {
  count?: number;
  hasAvatar?: boolean;
  /** The height of a block under each row's heading, for cards with a body. */
  bodyHeight?: number;
};

export function SkeletonRows({ count = 4, hasAvatar = true, bodyHeight }: SkeletonRowsProps) {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            {hasAvatar && <Skeleton width={avatarSizes.md} height={avatarSizes.md} radius="full" />}
            <Column gap="sm" isFlexible>
              <Skeleton width={index % 2 === 0 ? "56%" : "44%"} />
              <Skeleton width={index % 2 === 0 ? "36%" : "64%"} height={10} />
            </Column>
          </Row>
          {bodyHeight !== undefined && <Skeleton height={bodyHeight} radius="control" />}
        </Card>
      ))}
    </Column>
  );
}
