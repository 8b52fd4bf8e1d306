import { MusicianAvatar } from "@/components/musician/MusicianAvatar";
import { Avatar } from "@/components/ui/Avatar";
import type { AvatarSize } from "@/constants/designTokens";
import { useProfile } from "@/hooks/useProfile";

/** An empty disc while the profile loads, or when it is unavailable. */
export function MemberAvatar({ uid, size }: { uid: string; size?: AvatarSize }) {
  const profile = useProfile(uid);
  return profile ? <MusicianAvatar profile={profile} size={size} /> : <Avatar id={uid} name="" size={size} />;
}
