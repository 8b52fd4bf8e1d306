import { Controller } from "react-hook-form";

import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { type PieceFormOptions, usePieceForm } from "@/hooks/pieces/usePieceForm";
import { MAX_COMPOSER_LENGTH, MAX_PIECE_TITLE_LENGTH, PIECE_STATUSES } from "@/types/piece";
import { PIECE_STATUS_LABELS } from "@/utils/labels";

/** Creates or edits a piece. It reads `piece` once, when it mounts. */
export function PieceForm(options: PieceFormOptions) {
  const { control, setFocus, submitForm } = usePieceForm(options);
  const isNew = !options.piece;
  const statuses = PIECE_STATUSES.filter((status) => !isNew || status !== "archived");

  return (
    <Column gap="lg">
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Piece, étude or exercise"
        maxCharacters={MAX_PIECE_TITLE_LENGTH}
        autoFocus={isNew}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("composer")}
      />
      <FormTextField
        control={control}
        name="composer"
        label="Composer"
        placeholder="Optional"
        maxCharacters={MAX_COMPOSER_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Column gap="sm">
        <Text variant="supportingStrong">Status</Text>
        <Controller
          control={control}
          name="status"
          render={({ field }) => (
            <ChipGroup label="Status">
              {statuses.map((status) => (
                <Chip
                  key={status}
                  role="radio"
                  label={PIECE_STATUS_LABELS[status]}
                  isSelected={status === field.value}
                  onPress={() => field.onChange(status)}
                />
              ))}
            </ChipGroup>
          )}
        />
      </Column>
      <Controller
        control={control}
        name="isShownToOthers"
        render={({ field }) => (
          <SwitchRow
            title="Show to others"
            subtitle={field.value ? "Other musicians can see this title." : "Others see only “practicing”."}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button label={isNew ? "Add piece" : "Save piece"} onPress={submitForm} />
    </Column>
  );
}
