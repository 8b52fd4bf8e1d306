import CloudOff from "lucide-react-native/icons/cloud-off";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";

import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { SkeletonRows } from "@/components/ui/SkeletonRows";
import { TabHeader } from "@/components/ui/TabHeader";
import { useServices } from "@/context/ServicesContext";
import { useStores } from "@/context/StoresContext";
import { useAction } from "@/hooks/useAction";
import { useIsOnline } from "@/hooks/useConnection";

/** Renders `children` once the account is active, onboarded and cached on this phone. */
export function AccountGate({ children }: { children: ReactNode }) {
  const { api, supportEmail } = useServices();
  const { accountDeletion, connection, practiceLog } = useStores();
  const loadStatus = useStore(practiceLog.loadStatus);
  const isAccountInactive = useStore(connection, (state) => state.isAccountInactive);
  const isDeleted = useStore(accountDeletion.isDeleted);
  const isOnline = useIsOnline();
  const signOut = useAction(() => api.auth.signOut());
  const signOutAction = { label: "Sign out", onPress: () => signOut.mutate() };

  // The sign-out that follows a deletion is under way.
  if (isDeleted) return null;
  if (isAccountInactive) {
    return (
      <Screen>
        <EmptyState
          icon={ShieldAlert}
          title="This account isn’t active"
          message={`If you think that’s a mistake, write to ${supportEmail}.`}
          action={signOutAction}
        />
      </Screen>
    );
  }
  if (loadStatus === "needsOnboarding") return <Redirect href="/onboarding" />;
  if (loadStatus === "ready") return children;

  return isOnline ? (
    <Screen header={<TabHeader title="Welcome" />}>
      <SkeletonRows count={3} bodyHeight={64} />
    </Screen>
  ) : (
    <Screen>
      <EmptyState
        icon={CloudOff}
        title="You’re offline"
        message="Connect once to bring your practice to this phone. After that it works offline too."
        action={signOutAction}
      />
    </Screen>
  );
}
