import { AvatarEditor } from "@/components/profile/AvatarEditor";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { useEditProfile } from "@/hooks/profileForm/useEditProfile";

import { HandleField } from "./HandleField";
import { InstrumentsField } from "./InstrumentsField";
import { LevelField } from "./LevelField";
import { NameField } from "./NameField";

export function EditProfileScreen() {
  const { control, currentHandle, isDirty, isSaving, saveProfile } = useEditProfile();

  return (
    <Screen
      gap="lg"
      header={<StackHeader title="Edit profile" />}
      footer={
        <Button label="Save" isDisabled={!isDirty} isLoading={isSaving} onPress={() => void saveProfile()} />
      }
    >
      <ConnectionBanner message="You’re offline. Connect to save your profile." />
      <Column align="center">
        <AvatarEditor size="xxl" />
      </Column>
      <NameField control={control} />
      <HandleField control={control} currentHandle={currentHandle} />
      <Section title="Your instruments">
        <InstrumentsField control={control} />
      </Section>
      <LevelField control={control} />
    </Screen>
  );
}
