import { useFocusEffect, useNavigation } from "expo-router";
import { setStatusBarHidden } from "expo-status-bar";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";

/** Full screen hides the tabs and the status bar. Android's back button and unmounting both end it. */
export function useFullScreen() {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isFullScreen) return;
      navigation.setOptions({ tabBarStyle: { display: "none" } });
      setStatusBarHidden(true, "fade");
      const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setIsFullScreen(false);
        return true;
      });
      return () => {
        navigation.setOptions({ tabBarStyle: undefined });
        setStatusBarHidden(false, "fade");
        backSubscription.remove();
      };
    }, [isFullScreen, navigation]),
  );

  return { isFullScreen, toggleFullScreen: () => setIsFullScreen(!isFullScreen) };
}
