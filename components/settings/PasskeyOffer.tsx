import KeyRound from "lucide-react-native/icons/key-round";

import { usePasskeyOffer } from "@/hooks/settings/usePasskeys";

import { OfferCard } from "./OfferCard";

/** Renders from the end of onboarding until the user answers, on a device that supports passkeys. */
export function PasskeyOffer() {
  const { isOffered, isAdding, addPasskey, declineOffer } = usePasskeyOffer();
  if (!isOffered) return null;

  return (
    <OfferCard
      icon={KeyRound}
      title="Skip the code next time"
      message="A passkey signs you in with your face, fingerprint or screen lock."
      accept={{ label: "Add a passkey", isLoading: isAdding, onPress: addPasskey }}
      decline={{ label: "Not now", onPress: declineOffer }}
    />
  );
}
