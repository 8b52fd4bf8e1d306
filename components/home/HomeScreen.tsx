import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { RefusedWritesBanner } from "@/components/sync/RefusedWritesBanner";
import { JournalLink, MetronomeLink, QuickLogLink, TunerLink } from "@/components/timer/QuickLinks";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";

import { HomeHeader } from "./HomeHeader";
import { TodayCard } from "./TodayCard";

export function HomeScreen() {
  return (
    <Screen header={<HomeHeader />}>
      <ConnectionBanner />
      <RefusedWritesBanner />
      <TodayCard />
      <Row gap="sm" hasEqualWidths>
        <QuickLogLink />
        <TunerLink />
        <MetronomeLink />
        <JournalLink />
      </Row>
    </Screen>
  );
}
