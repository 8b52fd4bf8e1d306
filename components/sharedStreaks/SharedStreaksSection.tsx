import { router } from "expo-router";

import { Section } from "@/components/ui/Section";
import { useSharedStreaks } from "@/hooks/sharedStreaks/useSharedStreaks";

import { SharedStreakCard } from "./SharedStreakCard";

const MAX_CARD_COUNT = 3;

/** Home's shared streaks. It renders nothing for a user without one. */
export function SharedStreaksSection() {
  const streaks = useSharedStreaks().filter(({ streak }) => streak.status !== "pending");
  if (streaks.length === 0) return null;

  const showAllAction = { label: "See all", onPress: () => router.push("/buddies") };
  return (
    <Section title="Shared streaks" action={streaks.length > MAX_CARD_COUNT ? showAllAction : undefined}>
      {streaks.slice(0, MAX_CARD_COUNT).map((item) => (
        <SharedStreakCard key={item.partner.id} {...item} />
      ))}
    </Section>
  );
}
