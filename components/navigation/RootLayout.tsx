import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";

import { UiProvider } from "@/components/ui/UiProvider";
import { fonts } from "@/constants/fonts";
import { useAuthState } from "@/context/AuthContext";

import { STACK_OPTIONS } from "./stackOptions";

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const { status } = useAuthState();
  // Serves the signed-out screens. SignedInProvider replaces it with the user's own client.
  const [signedOutQueryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: "always" } } }),
  );
  // The system font stands in for a font that fails to load.
  const canRenderText = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (canRenderText && status !== "loading") hideSplashScreen();
  }, [canRenderText, status]);

  if (!canRenderText) return null;
  return (
    <ThemeProvider value={DarkTheme}>
      <QueryClientProvider client={signedOutQueryClient}>
        <UiProvider>
          <StatusBar style="light" />
          <Stack screenOptions={{ ...STACK_OPTIONS, animation: "fade" }} />
        </UiProvider>
      </QueryClientProvider>
    </ThemeProvider>
  );
}
