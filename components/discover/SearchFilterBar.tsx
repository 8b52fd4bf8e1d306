import { ChipGroup } from "@/components/ui/ChipGroup";
import { SearchField } from "@/components/ui/SearchField";
import { useOwnProfile } from "@/hooks/usePracticeLog";
import { MAX_SEARCH_TEXT_LENGTH, type SearchFilters } from "@/types/discover";
import { INSTRUMENT_IDS, INSTRUMENTS } from "@/types/instrument";
import { LEVELS } from "@/types/profile";
import { LEVEL_LABELS } from "@/utils/labels";

import { FilterChip } from "./FilterChip";

type SearchFilterBarProps = { filters: SearchFilters; onChange: (filters: SearchFilters) => void };

export function SearchFilterBar({ filters, onChange }: SearchFilterBarProps) {
  const ownInstruments = useOwnProfile().instruments;

  return (
    <>
      <SearchField
        label="Search musicians or pieces"
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={filters.text}
        onChangeText={(text) => onChange({ ...filters, text })}
      />
      <ChipGroup label="Filters">
        <FilterChip
          title="Instrument"
          anyLabel="Any instrument"
          options={[...new Set([...ownInstruments, ...INSTRUMENT_IDS])]}
          getLabel={(instrument) => INSTRUMENTS[instrument].name}
          value={filters.instrument}
          onChange={(instrument) => onChange({ ...filters, instrument })}
        />
        <FilterChip
          title="Level"
          anyLabel="Any level"
          options={LEVELS}
          getLabel={(level) => LEVEL_LABELS[level]}
          value={filters.level}
          onChange={(level) => onChange({ ...filters, level })}
        />
      </ChipGroup>
    </>
  );
}
