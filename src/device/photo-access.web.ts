export async function isCameraDenied(): Promise<boolean> {
  // Some browsers do not know the permission by name. Theirs asks when the camera opens.
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => undefined);
  return permission?.state === 'denied';
}

export async function askForCamera(): Promise<boolean> {
  return !(await isCameraDenied());
}

/** A page cannot open its browser's settings. */
export const openCameraSettings: (() => void) | undefined = undefined;

export function discardPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
