import { BadgeGrid } from "@/components/badges/BadgeGrid";
import { PracticeOverview } from "@/components/profile/PracticeOverview";
import { ErrorState } from "@/components/ui/ErrorState";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { controlSizes } from "@/constants/designTokens";
import { listBadgeProgress } from "@/domain/badgeProgress";
import { useMusicianPractice } from "@/hooks/musician/useMusician";
import { useToday } from "@/hooks/useToday";
import { getUserMessage } from "@/utils/userMessages";

/** Another user's time zone is private, so the charts end on the viewer's date. */
export function MusicianPractice({ uid }: { uid: string }) {
  const today = useToday();
  const { data, error, isPaused, refetch } = useMusicianPractice(uid, today);

  if (data === undefined) {
    if (isPaused) return null;
    if (error) return <ErrorState isCompact message={getUserMessage(error)} onRetry={() => void refetch()} />;
    return <SkeletonRows count={2} hasAvatar={false} bodyHeight={controlSizes.multilineField} />;
  }

  const { stats, secondsByDate } = data;
  return (
    <>
      <PracticeOverview
        summary={stats}
        today={today}
        getDaySec={(date) => secondsByDate[date] ?? 0}
        firstDate={Object.keys(secondsByDate).sort()[0] ?? null}
      />
      <BadgeGrid badges={listBadgeProgress(stats, stats).filter((badge) => badge.isEarned)} />
    </>
  );
}
