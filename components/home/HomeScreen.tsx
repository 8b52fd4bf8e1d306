import { BuddyRequestsCard } from "@/components/buddies/BuddyRequestsCard";
import { HomeBuddiesSection } from "@/components/feed/HomeBuddiesSection";
import { MetronomeTile } from "@/components/metronome/MetronomeTile";
import { QuickLogTile } from "@/components/quickLog/QuickLogTile";
import { PasskeyOffer } from "@/components/settings/PasskeyOffer";
import { TimeZoneOffer } from "@/components/settings/TimeZoneOffer";
import { SharedStreaksSection } from "@/components/sharedStreaks/SharedStreaksSection";
import { SparkCard } from "@/components/spark/SparkCard";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { RefusedWritesBanner } from "@/components/sync/RefusedWritesBanner";
import { TunerTile } from "@/components/tuner/TunerTile";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";

import { HomeHeader } from "./HomeHeader";
import { JournalTile } from "./JournalTile";
import { TodayCard } from "./TodayCard";

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <ConnectionBanner />
      <RefusedWritesBanner />
      <TodayCard />
      <SparkCard />
      <BuddyRequestsCard />
      <TimeZoneOffer />
      <PasskeyOffer />
      <Row gap="sm" hasEqualWidths>
        <QuickLogTile />
        <TunerTile />
        <MetronomeTile />
        <JournalTile />
      </Row>
      <HomeBuddiesSection />
      <SharedStreaksSection />
    </Screen>
  );
}
