import { InstrumentsField } from "@/components/profileForm/InstrumentsField";
import { LevelField } from "@/components/profileForm/LevelField";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Column";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import {
  type Onboarding,
  ONBOARDING_STEPS,
  type OnboardingStep,
  useOnboarding,
} from "@/hooks/onboarding/useOnboarding";
import { useSignOut } from "@/hooks/settings/useSignOut";

import { IdentityStep } from "./IdentityStep";
import { InterestsStep } from "./InterestsStep";
import { OnboardingHeader } from "./OnboardingHeader";
import { RoutineStep } from "./RoutineStep";

const STEP_HEADINGS: Record<OnboardingStep, { title: string; subtitle: string }> = {
  identity: { title: "Who’s playing?", subtitle: "This is how other musicians will see you." },
  instruments: { title: "What do you play?", subtitle: "Pick one or more. They shape your Daily Spark." },
  interests: { title: "What sparks you?", subtitle: "Each day, your Daily Spark offers one small idea." },
  routine: { title: "Set your tempo", subtitle: "Start small. One minute keeps a streak going." },
};

function StepFields({ onboarding }: { onboarding: Onboarding }) {
  const { step, form, draft, updateDraft } = onboarding;
  switch (step) {
    case "identity":
      return <IdentityStep form={form} />;
    case "instruments":
      return (
        <>
          <InstrumentsField control={form.control} />
          <LevelField control={form.control} />
        </>
      );
    case "interests":
      return (
        <InterestsStep
          interests={draft.sparkInterests}
          onChange={(sparkInterests) => updateDraft({ sparkInterests })}
        />
      );
    case "routine":
      return <RoutineStep onboarding={onboarding} />;
  }
}

function StepButtons({ onboarding }: { onboarding: Onboarding }) {
  const { step, isBusy, canRequestPermission } = onboarding;
  if (step !== "routine")
    return <Button label="Continue" isLoading={isBusy} onPress={onboarding.goToNextStep} />;
  if (!canRequestPermission) return <Button label="Finish" isLoading={isBusy} onPress={onboarding.finish} />;
  return (
    <Column gap="xs">
      <Button
        label="Allow notifications"
        isLoading={isBusy}
        onPress={onboarding.requestPermissionAndFinish}
      />
      <Button variant="text" tone="muted" label="Not now" isDisabled={isBusy} onPress={onboarding.finish} />
    </Column>
  );
}

export function OnboardingScreen() {
  const onboarding = useOnboarding();
  const { signOut } = useSignOut();
  const { step, draft } = onboarding;

  return (
    // The key starts each step at the top of the scroll view.
    <Screen
      key={step}
      gap="lg"
      header={
        <OnboardingHeader
          stepIndex={draft.stepIndex}
          stepCount={ONBOARDING_STEPS.length}
          onBack={draft.stepIndex === 0 ? signOut : onboarding.goToPreviousStep}
        />
      }
      footer={<StepButtons onboarding={onboarding} />}
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {STEP_HEADINGS[step].title}
        </Text>
        <Text tone="muted">{STEP_HEADINGS[step].subtitle}</Text>
      </Column>
      <ConnectionBanner message="You’re offline. Your answers are kept until you can finish." />
      <StepFields onboarding={onboarding} />
    </Screen>
  );
}
