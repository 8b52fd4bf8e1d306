import { millisecondsInSecond } from "date-fns/constants";

import { Button } from "@/components/ui/Button";
import { useNow } from "@/hooks/useNow";
import { RESEND_INTERVAL_SEC } from "@/types/signIn";

type ResendButtonProps = { sentAt: number; isLoading: boolean; onPress: () => void };

export function ResendButton({ sentAt, isLoading, onPress }: ResendButtonProps) {
  const elapsedMs = Math.max(0, useNow(millisecondsInSecond).getTime() - sentAt);
  const remainingSec = RESEND_INTERVAL_SEC - Math.floor(elapsedMs / millisecondsInSecond);

  return (
    <Button
      variant="text"
      label={remainingSec > 0 ? `Send a new code in ${remainingSec} s` : "Send a new code"}
      isDisabled={remainingSec > 0}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
