import { SessionFields } from "@/components/sessions/SessionFields";
import { ConnectionBanner } from "@/components/sync/ConnectionBanner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useQuickLogForm } from "@/hooks/quickLog/useQuickLogForm";

export function QuickLogScreen() {
  const { control, isSaving, submitForm } = useQuickLogForm();

  return (
    <Screen
      header={<StackHeader title="Quick log" />}
      footer={<Button label="Save session" isLoading={isSaving} onPress={submitForm} />}
    >
      <ConnectionBanner />
      <SessionFields control={control} />
    </Screen>
  );
}
