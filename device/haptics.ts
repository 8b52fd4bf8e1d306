import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";

export interface Haptics {
  playLightImpact(): void;
  playSuccess(): void;
}

export const haptics: Haptics = {
  playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
