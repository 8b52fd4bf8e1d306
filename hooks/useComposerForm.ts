import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import type { ZodType } from "zod";

import { countCharacters } from "@/domain/text";

import { useDiscardGuard } from "./useDiscardGuard";

type ComposerValues = { text: string };

/** The form of a composer's one text field. Leaving the screen with text in it asks first. */
export function useComposerForm(schema: ZodType<ComposerValues, ComposerValues>) {
  const { control, getValues, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: "" },
  });
  const hasText = countCharacters(useWatch({ control, name: "text" })) > 0;
  useDiscardGuard(hasText);

  return { control, getValues, handleSubmit, reset, hasText };
}
