import { router } from "expo-router";
import Sparkles from "lucide-react-native/icons/sparkles";

import { Button } from "@/components/ui/Button";
import type { Session } from "@/types/session";

type ShareWinButtonProps = {
  session: Session;
  /** Closes the summary sheet, and then calls `afterClosed`. */
  closeSheet: (afterClosed: () => void) => void;
};

export function ShareWinButton({ session, closeSheet }: ShareWinButtonProps) {
  return (
    <Button
      variant="secondary"
      icon={Sparkles}
      label="Share a win"
      onPress={() =>
        closeSheet(() => router.push({ pathname: "/posts/new", params: { sessionId: session.id } }))
      }
    />
  );
}
