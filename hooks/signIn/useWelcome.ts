import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useForm } from "react-hook-form";

import { useServices } from "@/context/ServicesContext";
import { getErrorReason } from "@/types/appError";
import { requestSignInCodeContract } from "@/types/signIn";

function openCodeScreen(email: string): void {
  router.navigate({ pathname: "/welcome/code", params: { email } });
}

export function useWelcome() {
  const { api, device } = useServices();
  const form = useForm({
    resolver: zodResolver(requestSignInCodeContract.input),
    defaultValues: { email: "" },
  });

  const codeRequest = useMutation({
    mutationFn: (email: string) => api.auth.requestSignInCode(email),
    onSuccess: (_result, email) => openCodeScreen(email),
  });

  const passkeySignIn = useMutation({
    async mutationFn(): Promise<{ isSignedIn: boolean }> {
      const options = await api.passkeys.startSignIn();
      const assertion = await device.passkeys.getAssertion(options);
      if (assertion !== null) await api.passkeys.finishSignIn(options.challenge, assertion);
      return { isSignedIn: assertion !== null };
    },
  });

  // The screen stays for a moment after a sign-in, while the user's stores load.
  const isUsingPasskey = passkeySignIn.isPending || passkeySignIn.data?.isSignedIn === true;

  return {
    control: form.control,
    error: codeRequest.error ?? passkeySignIn.error,
    isSendingCode: codeRequest.isPending,
    isSendLimitReached: getErrorReason(codeRequest.error) === "rateLimited",
    isPasskeySupported: device.passkeys.isSupported(),
    isUsingPasskey,

    requestCode: form.handleSubmit(({ email }) => {
      if (codeRequest.isPending || isUsingPasskey) return;
      passkeySignIn.reset();
      codeRequest.mutate(email);
    }),

    /** For a user whose earlier code is still valid. */
    enterExistingCode: form.handleSubmit(({ email }) => {
      codeRequest.reset();
      openCodeScreen(email);
    }),

    signInWithPasskey() {
      codeRequest.reset();
      passkeySignIn.mutate();
    },
  };
}
