import { useRouter } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import Video from "lucide-react-native/icons/video";
import { useWindowDimensions } from "react-native";

import { Button } from "@/components/ui/Button";
import { Row } from "@/components/ui/Row";
import type { RecordingLinks } from "@/types/recording";

import { getRecorderHref } from "./recorderHref";

/** Below this window width, at the default text size, the full labels wrap. */
const FULL_LABEL_MIN_WIDTH = 360;

export function RecordButtons({ links }: { links?: RecordingLinks }) {
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < FULL_LABEL_MIN_WIDTH;

  return (
    <Row gap="sm" align="stretch" hasEqualWidths>
      <Button
        variant="secondary"
        icon={Video}
        label={isNarrow ? "Video" : "Record video"}
        aria-label="Record video"
        onPress={() => router.push(getRecorderHref("video", links))}
      />
      <Button
        icon={Mic}
        label={isNarrow ? "Audio" : "Record audio"}
        aria-label="Record audio"
        onPress={() => router.push(getRecorderHref("audio", links))}
      />
    </Row>
  );
}
