import { millisecondsInMinute } from "date-fns/constants";
import Check from "lucide-react-native/icons/check";
import SearchX from "lucide-react-native/icons/search-x";
import { useState } from "react";

import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { List } from "@/components/ui/List";
import { ListRow } from "@/components/ui/ListRow";
import { SearchField } from "@/components/ui/SearchField";
import { toLocalTime } from "@/domain/calendar";
import { createTimeZoneSearch, resolveTimeZone, type TimeZoneOption } from "@/domain/timeZones";
import { useDeviceTimeZone } from "@/hooks/settings/useDeviceTimeZone";
import { useNow } from "@/hooks/useNow";
import { formatTime } from "@/utils/formatDate";

type TimeZonePickerProps = { value: string; onSelect: (timeZone: string) => void };

export function TimeZonePicker({ value, onSelect }: TimeZonePickerProps) {
  const now = useNow(millisecondsInMinute);
  const deviceTimeZone = useDeviceTimeZone();
  const [searchTimeZones] = useState(createTimeZoneSearch);
  const [query, setQuery] = useState("");
  const options = searchTimeZones(query, [value, deviceTimeZone ?? value]);

  // A name is resolved only as its row appears, because each one constructs an Intl.DateTimeFormat.
  function renderOption({ name, aliases, city, description }: TimeZoneOption) {
    const timeZone = resolveTimeZone(name);
    if (timeZone === null) return <ListRow title={city} subtitle="Not available on this phone" />;
    const isSelected = aliases.includes(value);
    return (
      <ListRow
        title={city}
        subtitle={description}
        subtitleLineCount={1}
        value={formatTime(toLocalTime(now, timeZone))}
        trailing={isSelected && <Icon icon={Check} />}
        aria-label={`${city}, ${description}${isSelected ? ", selected" : ""}`}
        hasChevron={false}
        onPress={() => onSelect(timeZone)}
      />
    );
  }

  return (
    <>
      <SearchField label="Search by city or country" value={query} onChangeText={setQuery} />
      <List
        items={options}
        getKey={({ name }) => name}
        renderItem={renderOption}
        hasGaps={false}
        scrollAnchor="none"
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No time zones found"
            message="Try your country or a larger city nearby."
          />
        }
      />
    </>
  );
}
