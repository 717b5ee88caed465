export const PHOTO = { uri: 'file:///gallery/sheet.jpg', width: 3000, height: 4000 };

/** Stands in for expo-image-picker. `photo` may be a promise, and `pending` is what Android kept through a kill. */
export const picker = { camera: 'granted', photo: PHOTO, pending: undefined };

const resultOf = (photo) => (photo ? { canceled: false, assets: [photo] } : { canceled: true, assets: null });

export const launchCameraAsync = async () => resultOf(await picker.photo);
export const launchImageLibraryAsync = launchCameraAsync;
export const getPendingResultAsync = async () => (picker.pending ? resultOf(picker.pending) : null);

export const getCameraPermissionsAsync = async () => ({
  granted: picker.camera === 'granted',
  canAskAgain: picker.camera !== 'denied',
});
export const requestCameraPermissionsAsync = getCameraPermissionsAsync;
