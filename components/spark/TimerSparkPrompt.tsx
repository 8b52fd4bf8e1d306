import Sparkles from "lucide-react-native/icons/sparkles";

import { Banner } from "@/components/ui/Banner";
import { useTimerSpark } from "@/hooks/spark/useTimerSpark";

/** Keeps the instructions of an accepted Spark in view on the timer, whose goal holds only its title. */
export function TimerSparkPrompt() {
  const spark = useTimerSpark();
  return spark && <Banner variant="accent" icon={Sparkles} message={spark.body} />;
}
