import { useMutation, type UseMutationOptions } from "@tanstack/react-query";

import { useToast } from "@/context/ToastContext";
import { getUserMessage } from "@/utils/userMessages";

/** A mutation whose failure the user sees as a toast. A form that shows its own error uses useMutation. */
export function useAction<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, "mutationKey" | "onSuccess" | "onSettled">,
) {
  const showToast = useToast();
  return useMutation({ ...options, mutationFn, onError: (error) => showToast(getUserMessage(error)) });
}
