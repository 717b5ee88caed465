import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

export type Photo = Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>;
export type PhotoSource = 'camera' | 'gallery';

/** Undefined if the user cancels. The system's own gallery picker needs no permission. */
export async function pickPhoto(source: PhotoSource): Promise<Photo | undefined> {
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return (await launch({ mediaTypes: 'images', quality: 1 })).assets?.[0];
}

/** The photo that was being taken when Android ended the app to make room for the camera. */
export async function pendingPhoto(): Promise<Photo | undefined> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}
