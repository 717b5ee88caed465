import { fireEvent, screen } from '@testing-library/react-native';

import { PHOTO, picker } from '../fakes/image-picker';
import { reader } from '../fakes/reader';
import { fill, openApp, relaunch, startMatch, tap } from './app';

const NEVER = new Promise(() => undefined);
const nameOf = (number) => screen.getByTestId(`sheet-name-${number}`);

beforeEach(() => {
  Object.assign(picker, { camera: 'granted', photo: PHOTO, pending: undefined });
  reader.lines = ['10 Sam Jones', '11 Al Wu'];
});

async function openScan() {
  await openApp();
  await tap('new-match', 'team-sheets', 'scan-sheet');
}

test('a photo from the camera fills the sheet', async () => {
  await openScan();
  await tap('scan-camera', 'scan-apply');
  expect(nameOf(10)).toHaveDisplayValue('Sam Jones');
  expect(nameOf(11)).toHaveDisplayValue('Al Wu');
});

test.each([
  ['for good', 'denied', []],
  ['at the prompt', 'undetermined', ['scan-camera']],
])('a camera denied %s is explained, and the gallery works', async (_, camera, taps) => {
  picker.camera = camera;
  await openScan();
  await tap(...taps);
  expect(screen.getByTestId('camera-denied')).toBeOnTheScreen();
  await tap(screen.getByText('Pick from gallery'));
  expect(screen.getAllByTestId('scan-row')).toHaveLength(2);
});

test('a reading shows its progress and can be cancelled', async () => {
  reader.lines = NEVER;
  await openScan();
  await tap('scan-gallery');
  expect(screen.getByTestId('scan-progress')).toHaveAccessibilityValue({ now: 50 });
  await tap('scan-cancel');
  expect(reader.signal.aborted).toBe(true);
  expect(screen.queryByTestId('scan-problem')).toBeNull();
});

test.each([
  ['a draft', () => openApp().then(() => tap('new-match', 'team-sheets'))],
  ['a match', () => startMatch().then(() => fireEvent(screen.getByTestId('jersey-1'), 'longPress'))],
])('killed while the camera is open, %s keeps its typed names and gets its photo', async (_, openEditor) => {
  await openEditor();
  await tap('team-away');
  await fill('sheet-name-1', 'Gwilym Meyer');
  picker.photo = NEVER;
  await tap('scan-sheet', 'scan-camera');
  picker.pending = PHOTO;
  await relaunch();
  await tap('scan-apply');
  expect(screen.getByTestId('sheet-name-1')).toHaveDisplayValue('Gwilym Meyer');
  expect(nameOf(10)).toHaveDisplayValue('Sam Jones');
});
