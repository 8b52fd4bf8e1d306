import { AccountGate } from "@/components/navigation/AccountGate";
import { SignedInProvider } from "@/components/navigation/SignedInProvider";
import { SignedInStack } from "@/components/navigation/SignedInStack";

export { RouteErrorBoundary as ErrorBoundary } from "@/components/ui/RouteErrorBoundary";

// A screen opened by a link or a notification has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  return (
    <SignedInProvider>
      <AccountGate>
        <SignedInStack />
      </AccountGate>
    </SignedInProvider>
  );
}
