import { TunerScreen } from "@/components/tuner/TunerScreen";

export default function TunerRoute() {
  return <TunerScreen />;
}
