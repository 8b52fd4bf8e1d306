import type { LucideIcon } from "lucide-react-native";
import BookOpen from "lucide-react-native/icons/book-open";
import Eye from "lucide-react-native/icons/eye";
import Mountain from "lucide-react-native/icons/mountain";
import Music from "lucide-react-native/icons/music";
import Sunrise from "lucide-react-native/icons/sunrise";
import Target from "lucide-react-native/icons/target";

import type { SparkType } from "@/types/settings";

export const SPARK_TYPE_DETAILS: Record<SparkType, { icon: LucideIcon; description: string }> = {
  warmup: { icon: Sunrise, description: "Ease into your sound" },
  technique: { icon: Target, description: "One skill, up close" },
  repertoire: { icon: Music, description: "A piece to revisit" },
  sightreading: { icon: Eye, description: "A fresh page" },
  theory: { icon: BookOpen, description: "Hear how music works" },
  challenge: { icon: Mountain, description: "A small adventure" },
};
