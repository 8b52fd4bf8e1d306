import type { LucideIcon } from "lucide-react-native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import Clock from "lucide-react-native/icons/clock";
import Flame from "lucide-react-native/icons/flame";
import Hourglass from "lucide-react-native/icons/hourglass";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sunrise from "lucide-react-native/icons/sunrise";
import Trophy from "lucide-react-native/icons/trophy";
import Users from "lucide-react-native/icons/users";

import type { Badge } from "@/types/badge";

const ICONS_BY_METRIC: Record<Badge["metric"], LucideIcon> = {
  practicedDayCount: CalendarCheck,
  longestStreak: Flame,
  totalHours: Clock,
  bestDayMinutes: Hourglass,
  winCount: Sparkles,
  roomsJoinedCount: Users,
};

const ICONS_BY_CODE: Record<string, LucideIcon> = {
  firstSession: Sunrise,
  hours100: Trophy,
  hours1000: Trophy,
};

export function getBadgeIcon({ code, metric }: Badge): LucideIcon {
  return ICONS_BY_CODE[code] ?? ICONS_BY_METRIC[metric];
}
