import { router } from "expo-router";

import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { PressableScale } from "@/components/ui/PressableScale";
import { useOwnProfile } from "@/hooks/usePracticeLog";

/** The avatar in each tab's header. */
export function ProfileButton() {
  return (
    <PressableScale aria-label="Your profile" onPress={() => router.push("/profile")}>
      <MusicianAvatar profile={useOwnProfile()} />
    </PressableScale>
  );
}
