import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useController, useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { useAction } from "@/hooks/useAction";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { groupFormSchema, groupNameFormSchema, type Thread } from "@/types/thread";

export function useNewGroupForm() {
  const { api, device } = useServices();
  // One id for the life of the form, so a double tap or a retry creates one group.
  const [requestId] = useState(() => device.createId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: "", buddyIds: [] },
  });
  const { field, fieldState } = useController({ control, name: "buddyIds" });
  const create = useAction(api.threads.createGroup);
  const threadId = create.data?.threadId;
  useDiscardGuard(formState.isDirty && threadId === undefined);

  // The navigation waits for the render that turns the discard guard off.
  useEffect(() => {
    if (threadId !== undefined) router.replace(`/threads/${threadId}`);
  }, [threadId]);

  return {
    control,
    buddyIds: field.value,
    buddyError: fieldState.error?.message,
    toggleBuddy: (uid: string) =>
      field.onChange(
        field.value.includes(uid) ? field.value.filter((id) => id !== uid) : [...field.value, uid],
      ),
    isCreating: create.isPending,
    submitForm: handleSubmit((values) => create.mutate({ ...values, requestId })),
  };
}

export function useRenameGroupForm(group: Thread, onRenamed: () => void) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(groupNameFormSchema),
    defaultValues: { name: group.name ?? "" },
  });
  const rename = useAction(useServices().api.threads.renameGroup, { onSuccess: onRenamed });

  return {
    control,
    isSaving: rename.isPending,
    submitForm: handleSubmit(({ name }) => rename.mutate({ threadId: group.id, name })),
  };
}
