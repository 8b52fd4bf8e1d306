import { Redirect, useLocalSearchParams } from "expo-router";

import { MusicianScreen } from "@/components/musician/MusicianScreen";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { useStores } from "@/context/StoresContext";
import { idSchema } from "@/types/common";

export default function MusicianRoute() {
  const { data: uid } = idSchema.safeParse(useLocalSearchParams().uid);
  const ownUid = useStores().uid;

  if (uid === undefined) return <NotFoundScreen />;
  return uid === ownUid ? <Redirect href="/profile" /> : <MusicianScreen uid={uid} />;
}
