import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Row } from "@/components/ui/Row";
import { useServices } from "@/context/ServicesContext";
import { addDaysToDate } from "@/domain/calendar";
import { getEarliestLoggableDate, isLoggableDate } from "@/domain/sessions";
import { useToday } from "@/hooks/useToday";
import type { LocalDate } from "@/types/common";
import { formatRelativeDate } from "@/utils/formatDate";

type DateChoiceProps = {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
  /** The current date of a session being edited. It stays a choice even outside the Quick log window. */
  originalDate?: LocalDate;
};

/** Chips for today and yesterday, and the system's calendar for the rest of the Quick log window. */
export function DateChoice({ value, onChange, originalDate = value }: DateChoiceProps) {
  const { DateField } = useServices().device.datePicker;
  const today = useToday();
  const minDate = getEarliestLoggableDate(today);
  const chipDates = [
    today,
    addDaysToDate(today, -1),
    ...(isLoggableDate(originalDate, today) ? [] : [originalDate]),
  ];

  return (
    <Row gap="sm" justify="between" isWrapping>
      <ChipGroup label="Common dates">
        {chipDates.map((date) => (
          <Chip
            key={date}
            role="radio"
            label={formatRelativeDate(date, today)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
      </ChipGroup>
      {isLoggableDate(value, today) && (
        <DateField label="Date" value={value} minDate={minDate} maxDate={today} onChange={onChange} />
      )}
    </Row>
  );
}
