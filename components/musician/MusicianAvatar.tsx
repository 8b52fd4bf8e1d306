import { Avatar, type AvatarProps } from "@/components/ui/Avatar";
import { useAvatarSource } from "@/hooks/useAvatarSource";
import type { Profile } from "@/types/profile";

type MusicianAvatarProps = Pick<AvatarProps, "size" | "isLive"> & {
  profile: Pick<Profile, "id" | "displayName" | "avatarFileId">;
};

export function MusicianAvatar({ profile, ...props }: MusicianAvatarProps) {
  return <Avatar id={profile.id} name={profile.displayName} source={useAvatarSource(profile)} {...props} />;
}
