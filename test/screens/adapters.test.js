import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { sweepCache } from '@/device/cache';
import { pickTextFile } from '@/device/files';
import { secondCopy } from '@/device/second-copy';
import { MINUTE } from '@/lib/time';

import { sharer } from '../../src/device/share';
import { phone, resetPhone } from '../fakes/phone';

jest.mock('expo-file-system', () => jest.requireActual('../fakes/phone').fileSystem);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ uri: 'picked' }] }),
}));

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  resetPhone();
});

test('a picked file is read, and deleted only where it is the app’s own copy', async () => {
  phone.files.set('picked', '10 Sam');
  expect(await pickTextFile({ types: [], maxBytes: 6, tooLarge: '' })).toBe('10 Sam');
  expect(phone.files.has('picked')).toBe(Platform.OS === 'android');
});

test('a file that is too large is refused unread', async () => {
  phone.files.set('picked', '10 Sam');
  phone.onCall = jest.fn();
  await expect(pickTextFile({ types: [], maxBytes: 5, tooLarge: 'Too large' })).rejects.toThrow('Too large');
  expect(phone.onCall).not.toHaveBeenCalled();
});

test('the second copy is kept where no cloud backup reaches', () => {
  secondCopy.set('match:a', '{}');
  const folder = Platform.select({ ios: 'cache', android: 'documents' });
  expect([...phone.files.keys()]).toEqual([`${folder}/second-copy/match.a.json`]);
});

test.each([
  [{ action: 'sharedAction', activityType: 'net.whatsapp' }, 'shared'],
  [{ action: 'dismissedAction' }, 'cancelled'],
  [{ action: 'sharedAction', activityType: null }, 'unknown'],
])('the share sheet’s answer %j means %s', async (answer, outcome) => {
  jest.spyOn(Share, 'share').mockResolvedValue(answer);
  expect(await sharer.text('5–0')).toBe(outcome);
});

test('a shared file leaves the cache, whether or not it went', async () => {
  const file = { name: 'a.csv', mimeType: 'text/csv', text: 'a' };
  expect(await sharer.file(file)).toBe('unknown');
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  expect(await sharer.file(file)).toBe('failed');
  jest.advanceTimersByTime(MINUTE);
  expect(phone.files.size).toBe(0);
});

test('what a kill left in the cache is swept, once it cannot be in use', async () => {
  const kept = 'cache/second-copy/match.a.json';
  for (const uri of ['cache/outbox/card.png', 'cache/ImagePicker/sheet.jpg', kept]) phone.files.set(uri, '');
  await sweepCache();
  expect(phone.files.size).toBe(3);
  jest.setSystemTime(11 * MINUTE);
  await sweepCache();
  expect([...phone.files.keys()]).toEqual([kept]);
});
