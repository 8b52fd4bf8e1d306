import { useWatch } from "react-hook-form";

import { HandleField } from "@/components/profileForm/HandleField";
import { NameField } from "@/components/profileForm/NameField";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useStores } from "@/context/StoresContext";
import { suggestHandle } from "@/domain/handle";
import type { ProfileForm } from "@/hooks/profileForm/useProfileForm";
import { handleInputSchema } from "@/types/profile";

export function IdentityStep({ form }: { form: ProfileForm }) {
  const { uid } = useStores();
  const { control } = form;
  const [displayName, handle] = useWatch({ control, name: ["displayName", "handle"] });
  const validHandle = handleInputSchema.safeParse(handle).data;

  /** The handle follows the name until the user edits it. */
  function updateSuggestedHandle(nextDisplayName: string): void {
    if (handle !== suggestHandle(displayName)) return;
    const { isTouched } = form.getFieldState("handle");
    form.setValue("handle", suggestHandle(nextDisplayName), { shouldValidate: isTouched });
  }

  return (
    <>
      <NameField control={control} onChangeText={updateSuggestedHandle} />
      <HandleField control={control} />
      {displayName.trim() !== "" && (
        <Card aria-hidden variant="featured" paddingVertical="xs">
          <ListRow
            leading={<Avatar id={uid} name={displayName} size="lg" />}
            title={displayName.trim()}
            titleVariant="cardTitle"
            subtitle={validHandle && `@${validHandle}`}
          />
        </Card>
      )}
    </>
  );
}
