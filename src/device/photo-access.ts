import { File, Paths } from 'expo-file-system';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

/** Never prompts. */
export async function isCameraDenied(): Promise<boolean> {
  const { granted, canAskAgain } = await getCameraPermissionsAsync();
  return !granted && !canAskAgain;
}

export async function askForCamera(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

export const openCameraSettings: (() => void) | undefined = () => void Linking.openSettings();

/** Deletes the picker's copy of a photo. The one in the gallery is not the app's to touch. */
export function discardPhoto(uri: string): void {
  const copy = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
}
