import { QueryClientProvider } from "@tanstack/react-query";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";

import { useAuthState } from "@/context/AuthContext";
import { StoresContext } from "@/context/StoresContext";

/** Provides the signed-in user's stores, and sends a signed-out user to Welcome. */
export function SignedInProvider({ children }: { children: ReactNode }) {
  const authState = useAuthState();
  if (authState.status === "loading") return null;
  if (authState.status === "signedOut") return <Redirect href="/welcome" />;

  const { stores } = authState;
  return (
    <StoresContext key={stores.uid} value={stores}>
      <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
    </StoresContext>
  );
}
