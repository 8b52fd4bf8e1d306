import Globe from "lucide-react-native/icons/globe";

import { getTimeZoneCity } from "@/domain/timeZones";
import { useTimeZoneOffer } from "@/hooks/settings/useTimeZoneOffer";

import { OfferCard } from "./OfferCard";

/** Renders only while the device's zone differs from the profile's. */
export function TimeZoneOffer() {
  const offer = useTimeZoneOffer();
  if (offer === null) return null;

  return (
    <OfferCard
      icon={Globe}
      title={`Switch to ${getTimeZoneCity(offer.deviceTimeZone)} time?`}
      message={`Your practice days follow ${getTimeZoneCity(offer.profileTimeZone)} time. Past days won’t change.`}
      accept={{ label: "Switch", onPress: offer.acceptOffer }}
      decline={{ label: "Keep it", onPress: offer.declineOffer }}
    />
  );
}
