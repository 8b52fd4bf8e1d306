import Send from "lucide-react-native/icons/send-horizontal";
import type { Control } from "react-hook-form";

import { Column } from "@/components/ui/Column";
import { FormTextField } from "@/components/ui/FormTextField";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";

type ComposerProps = {
  control: Control<{ text: string }>;
  /** The field's name for screen readers, such as "Message". The button is then "Send message". */
  label: string;
  placeholder: string;
  maxCharacters: number;
  canSend: boolean;
  onSend: () => void;
};

/** A growing text field with a send button, for a Screen's footer. */
export function Composer({ canSend, onSend, ...fieldProps }: ComposerProps) {
  return (
    <Row gap="sm" align="start">
      <Column isFlexible>
        <FormTextField {...fieldProps} name="text" isLabelHidden multiline isCompact />
      </Column>
      <Column paddingVertical="xxs">
        <IconButton
          variant="disc"
          icon={Send}
          label={`Send ${fieldProps.label.toLowerCase()}`}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </Column>
    </Row>
  );
}
