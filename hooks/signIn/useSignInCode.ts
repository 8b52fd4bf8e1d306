import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useToast } from "@/context/ToastContext";
import { extractSignInCode } from "@/domain/signInCode";
import { useAction } from "@/hooks/useAction";
import { getErrorReason } from "@/types/appError";
import { SIGN_IN_CODE_LENGTH } from "@/types/signIn";

export function useSignInCode(email: string) {
  const { api, clock } = useServices();
  const showToast = useToast();
  const [code, setCode] = useState("");
  const [sentAt, setSentAt] = useState(() => clock.getNow().getTime());

  const signIn = useMutation({
    mutationFn: (enteredCode: string) => api.auth.signInWithCode(email, enteredCode),
    onError(error) {
      // After any other failure the digits may be correct, so they stay for a retry.
      if (getErrorReason(error) === "signInFailed") setCode("");
    },
  });

  const resend = useAction(() => api.auth.requestSignInCode(email), {
    onSuccess() {
      setSentAt(clock.getNow().getTime());
      setCode("");
      signIn.reset();
      showToast("A new code is on its way.", { variant: "success" });
    },
  });

  // The screen stays for a moment after a sign-in, while the user's stores load.
  const isSigningIn = signIn.isPending || signIn.isSuccess;

  return {
    code,
    sentAt,
    error: signIn.error,
    isComplete: code.length === SIGN_IN_CODE_LENGTH,
    isSigningIn,
    isResending: resend.isPending,

    /** The last digit submits the code. */
    changeCode(text: string) {
      const nextCode = extractSignInCode(text, code);
      if (isSigningIn || nextCode === code) return;
      setCode(nextCode);
      if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate(nextCode);
      else signIn.reset();
    },

    submitCode: () => signIn.mutate(code),
    resendCode: () => resend.mutate(),
  };
}
