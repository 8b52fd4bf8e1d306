import { useState } from "react";

import { BarChart } from "@/components/charts/BarChart";
import { ChartCard } from "@/components/charts/ChartCard";
import type { WeekTotal } from "@/domain/pieceTrend";
import { sumDurationSec } from "@/domain/practiceSummary";
import type { LocalDate } from "@/types/common";
import { formatWeek } from "@/utils/formatChart";
import { formatDate } from "@/utils/formatDate";
import { formatMinutes } from "@/utils/formatDuration";
import { joinDetails } from "@/utils/labels";

export function PieceTrendChart({ weeks, today }: { weeks: WeekTotal[]; today: LocalDate }) {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const bars = weeks.map(({ startDate, durationSec }) => ({
    key: startDate,
    label: formatDate(startDate, { month: "numeric", day: "numeric" }),
    name: formatWeek(startDate, today),
    durationSec,
  }));
  const selectedBar = bars.find((bar) => bar.key === selectedKey);

  return (
    <ChartCard
      title={`Last ${weeks.length} weeks`}
      detail={joinDetails(
        selectedBar?.name,
        formatMinutes(selectedBar?.durationSec ?? sumDurationSec(weeks)),
      )}
    >
      <BarChart
        bars={bars}
        highlightedKey={(selectedBar ?? bars.at(-1))?.key}
        onSelect={(key) => setSelectedKey(key === selectedKey ? null : key)}
      />
    </ChartCard>
  );
}
