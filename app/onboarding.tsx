import { SignedInProvider } from "@/components/navigation/SignedInProvider";
import { OnboardingGate } from "@/components/onboarding/OnboardingGate";

export default function OnboardingRoute() {
  return (
    <SignedInProvider>
      <OnboardingGate />
    </SignedInProvider>
  );
}
