import { Share } from "react-native";

export interface Sharing {
  /** Opens the system share sheet with `text`. */
  shareText(text: string): Promise<void>;
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
};
