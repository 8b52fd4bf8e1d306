import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  /** Opens the system share sheet with `text`. */
  shareText(text: string): Promise<void>;
  /** Opens the share sheet with a UTF-8 file. The file stays until the next one, because Android reads it later. */
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): Promise<void>;
}

function getDirectory(): Directory {
  return new Directory(Paths.cache, "shared");
}

async function deleteSharedFiles(): Promise<void> {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, content }) {
    await deleteSharedFiles();
    const file = new File(getDirectory(), name);
    file.create({ intermediates: true });
    // As bytes, so that no native string conversion can drop a leading byte order mark.
    file.write(new TextEncoder().encode(content));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  deleteSharedFiles,
};
