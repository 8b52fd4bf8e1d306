export const photoPicker = {};

export type PhotoPicker = typeof photoPicker;
