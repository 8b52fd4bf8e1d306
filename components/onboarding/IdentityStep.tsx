import { useWatch } from "react-hook-form";

import { HandleField } from "@/components/profileForm/HandleField";
import { NameField } from "@/components/profileForm/NameField";
import { suggestHandle } from "@/domain/handle";
import type { ProfileForm } from "@/hooks/profileForm/useProfileForm";

export function IdentityStep({ form }: { form: ProfileForm }) {
  const { control } = form;
  const [displayName, handle] = useWatch({ control, name: ["displayName", "handle"] });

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
    </>
  );
}
