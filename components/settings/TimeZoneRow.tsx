import Globe from "lucide-react-native/icons/globe";
import { useState } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { getTimeZoneCity } from "@/domain/timeZones";

import { TimeZonePicker } from "./TimeZonePicker";

type TimeZoneRowProps = { value: string; onChange: (timeZone: string) => void };

export function TimeZoneRow({ value, onChange }: TimeZoneRowProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Globe}
        title="Time zone"
        value={getTimeZoneCity(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Time zone" isOpen={isOpen} onClose={() => setIsOpen(false)} isScrollable={false}>
        <TimeZonePicker value={value} onSelect={selectTimeZone} />
      </Sheet>
    </>
  );
}
