import Moon from "lucide-react-native/icons/moon";

import { Button } from "@/components/ui/Button";
import { useCountForYesterday } from "@/hooks/summary/useCountForYesterday";
import type { Session } from "@/types/session";

export function CountForYesterdayButton({ sessions }: { sessions: Session[] }) {
  const { isOffered, countForYesterday } = useCountForYesterday(sessions);
  if (!isOffered) return null;
  return (
    <Button variant="secondary" icon={Moon} label="Count this for yesterday" onPress={countForYesterday} />
  );
}
