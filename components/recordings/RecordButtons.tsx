import { useRouter } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import Video from "lucide-react-native/icons/video";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import type { RecordingLinks } from "@/types/recording";

import { getRecorderHref } from "./recorderHref";

export function RecordButtons({ links }: { links?: RecordingLinks }) {
  const router = useRouter();

  return (
    <Row gap="sm" align="stretch" hasEqualWidths>
      <Button
        variant="secondary"
        icon={Video}
        label="Record video"
        onPress={() => router.push(getRecorderHref("video", links))}
      />
      <Button icon={Mic} label="Record audio" onPress={() => router.push(getRecorderHref("audio", links))} />
    </Row>
  );
}
