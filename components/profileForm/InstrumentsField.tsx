import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { type Control, useController } from "react-hook-form";

import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { SearchField } from "@/components/ui/SearchField";
import { matchesSearchQuery } from "@/domain/text";
import { INSTRUMENT_IDS, type InstrumentId, INSTRUMENTS } from "@/types/instrument";
import type { ProfileInput } from "@/types/profile";

/** INSTRUMENT_IDS starts with this many common instruments. */
const COMMON_INSTRUMENT_COUNT = 12;

export function InstrumentsField({ control }: { control: Control<ProfileInput> }) {
  const { field, fieldState } = useController({ control, name: "instruments" });
  const [query, setQuery] = useState("");
  const [isExpanded, setIsExpanded] = useState(false);
  const isSearching = query.trim() !== "";

  const visibleIds = INSTRUMENT_IDS.filter((id, index) =>
    isSearching
      ? matchesSearchQuery(INSTRUMENTS[id].name, query)
      : isExpanded || index < COMMON_INSTRUMENT_COUNT || field.value.includes(id),
  );

  function toggleInstrument(id: InstrumentId): void {
    field.onChange(
      field.value.includes(id) ? field.value.filter((other) => other !== id) : [...field.value, id],
    );
    // A chip never loses focus, and the form validates a field only after it has.
    field.onBlur();
    setQuery("");
  }

  return (
    <Column gap="md">
      <SearchField label="Search instruments" value={query} onChangeText={setQuery} />
      {visibleIds.length > 0 && (
        <ChipGroup label="Instruments">
          {visibleIds.map((id) => (
            <Chip
              key={id}
              label={INSTRUMENTS[id].name}
              isSelected={field.value.includes(id)}
              onPress={() => toggleInstrument(id)}
            />
          ))}
          {!isSearching && !isExpanded && (
            <Chip
              icon={Plus}
              label="More"
              aria-label="Show all instruments"
              onPress={() => setIsExpanded(true)}
            />
          )}
        </ChipGroup>
      )}
      <FieldMessage
        error={fieldState.error?.message}
        hint={visibleIds.length === 0 ? "No instrument has that name. Try its closest relative." : null}
      />
    </Column>
  );
}
