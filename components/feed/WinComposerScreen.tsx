import { Controller } from "react-hook-form";
import { StyleSheet } from "react-native";

import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { StackHeader } from "@/components/ui/StackHeader";
import { Text } from "@/components/ui/Text";
import { controlSizes, textVariants } from "@/constants/designTokens";
import { useWinForm } from "@/hooks/feed/useWinForm";
import { useIsOnline } from "@/hooks/useConnection";
import { MAX_WIN_LENGTH, type PostVisibility } from "@/types/post";

import { RecordingField } from "./RecordingField";

const VISIBILITY_OPTIONS = [
  { value: "buddies", label: "Buddies" },
  { value: "public", label: "Everyone" },
] as const;

const VISIBILITY_DESCRIPTIONS: Record<PostVisibility, string> = {
  buddies: "Only your buddies see it. Only you see its cheers.",
  public: "It also appears on your profile. Only you see its cheers.",
};

export function WinComposerScreen({ sessionId }: { sessionId: string | null }) {
  const { control, recording, setRecording, isSharing, submitForm } = useWinForm(sessionId);
  const isOnline = useIsOnline();

  return (
    <Screen
      header={<StackHeader title="Share a win" />}
      footer={<Button label="Share" isLoading={isSharing} isDisabled={!isOnline} onPress={submitForm} />}
      gap="lg"
    >
      <ConnectionBanner message="You’re offline. Sharing needs a connection." />
      <FormTextField
        control={control}
        name="text"
        label="What went well?"
        placeholder="A bar that finally clicked, or simply showing up"
        maxCharacters={MAX_WIN_LENGTH}
        multiline
        autoFocus
        style={styles.text}
      />
      <RecordingField recording={recording} onChange={setRecording} />
      <Controller
        control={control}
        name="visibility"
        render={({ field }) => (
          <Column gap="sm">
            <Text variant="supportingStrong">Share with</Text>
            <SegmentedControl
              label="Share with"
              options={VISIBILITY_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
            <FieldMessage hint={VISIBILITY_DESCRIPTIONS[field.value]} />
          </Column>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { ...textVariants.quote, minHeight: controlSizes.multilineFieldMax },
});
