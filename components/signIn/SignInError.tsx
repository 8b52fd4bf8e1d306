import CircleAlert from "lucide-react-native/icons/circle-alert";

import { Banner } from "@/components/ui/Banner";
import { Column } from "@/components/ui/Column";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { type ErrorReason, getErrorReason } from "@/types/appError";

const COMMON_HINTS: Partial<Record<ErrorReason, string>> = {
  offline: "Check your connection first.",
  rateLimited: "There have been too many tries, so it may take a while.",
  accountInactive: "This account isn’t active.",
};

type SignInErrorProps = {
  error: unknown;
  /** What to do when the server refused the code or the passkey. */
  refusalHint: string;
};

/** Every failure has the same message. The line beneath it helps where the cause is known. */
export function SignInError({ error, refusalHint }: SignInErrorProps) {
  const reason = getErrorReason(error);
  return (
    <Column gap="sm">
      <Banner variant="danger" icon={CircleAlert} message="Couldn’t sign in, try again" />
      <FieldMessage hint={reason === "signInFailed" ? refusalHint : COMMON_HINTS[reason]} />
    </Column>
  );
}
