import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { listLoggableDates } from "@/domain/sessions";
import { useToday } from "@/hooks/useToday";
import type { LocalDate } from "@/types/common";
import { formatRelativeDate } from "@/utils/formatDate";

type DateChoiceProps = {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** The current date of a session being edited. It stays a choice even outside the Quick log window. */
  originalDate?: LocalDate;
};

export function DateChoice({ value, onChange, originalDate = value }: DateChoiceProps) {
  const today = useToday();
  const loggableDates = listLoggableDates(today);
  const dates = loggableDates.includes(originalDate) ? loggableDates : [originalDate, ...loggableDates];

  return (
    <ChipGroup label="Date">
      {dates.map((date) => (
        <Chip
          key={date}
          role="radio"
          label={formatRelativeDate(date, today)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </ChipGroup>
  );
}
