import { Camera } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { readFileBlob } from "./readFileBlob";

const AVATAR_SIDE_PX = 512;
const JPEG_QUALITY = 0.8;

export interface PhotoPicker {
  requestCameraPermission(): Promise<boolean>;
  /** The chosen photo's URI, or null when the user cancels. The system's picker needs no permission. */
  pickFromLibrary(): Promise<string | null>;
  /** The central square of the photo at `uri`, as a JPEG of at most 512 pixels a side, without its metadata. */
  createAvatarImage(uri: string): Promise<Blob>;
}

export const photoPicker: PhotoPicker = {
  requestCameraPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  async pickFromLibrary() {
    const result = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    });
    return result.assets?.[0]?.uri ?? null;
  },

  async createAvatarImage(uri) {
    const context = ImageManipulator.manipulate(uri);
    // Rendering applies the EXIF orientation, so these are the sides as displayed.
    const original = await context.renderAsync();
    const { width, height } = original;
    const side = Math.min(width, height);
    const image = await context
      .crop({
        originX: Math.floor((width - side) / 2),
        originY: Math.floor((height - side) / 2),
        width: side,
        height: side,
      })
      .resize({ width: Math.min(side, AVATAR_SIDE_PX) })
      .renderAsync();
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded camera photo holds about 50 MB of native memory until it is released.
    for (const resource of [original, image, context]) resource.release();
    return readFileBlob(file.uri);
  },
};
