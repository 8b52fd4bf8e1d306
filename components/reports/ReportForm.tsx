import { Controller } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { FormTextField } from "@/components/ui/FormTextField";
import { OptionRow } from "@/components/ui/OptionRow";
import { Text } from "@/components/ui/Text";
import { useReportForm } from "@/hooks/reports/useReportForm";
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from "@/types/report";

const REASON_LABELS: Record<ReportReason, string> = {
  spam: "Spam or advertising",
  harassment: "Unkind or harassing",
  inappropriate: "Inappropriate content",
  other: "Something else",
};

export function ReportForm({ target, onSent }: { target: ReportTarget; onSent: () => void }) {
  const { control, isSending, submitForm } = useReportForm(target, onSent);

  return (
    <Column gap="lg">
      <Text variant="supporting" tone="muted">
        Only our moderators see this. Nobody is told who reported.
      </Text>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <Column role="radiogroup" aria-label="Reason" gap="sm">
            {REPORT_REASONS.map((reason) => (
              <OptionRow
                key={reason}
                title={REASON_LABELS[reason]}
                isSelected={reason === field.value}
                onPress={() => field.onChange(reason)}
              />
            ))}
            <FieldMessage error={fieldState.error?.message} />
          </Column>
        )}
      />
      <FormTextField
        control={control}
        name="details"
        label="Details"
        placeholder="Optional"
        maxCharacters={MAX_REPORT_DETAILS_LENGTH}
        multiline
        isCompact
      />
      <Button label="Send report" isLoading={isSending} onPress={submitForm} />
    </Column>
  );
}
