import './on-phone';

import { withId } from '@/lib/match/copies';
import { encodeBackup } from '@/store/backup-format';
import { encodeMatch } from '@/store/match-format';

import { filePicker } from '../fakes/files';
import { phone } from '../fakes/phone';
import { fullMatch } from '../fixtures/full-match';
import { launchApp } from './app';

const MATCHES = process.env.SOAK ? 1000 : 30;

test(`${MATCHES} full matches are restored, kept out of memory, and listed without being read`, async () => {
  const doc = fullMatch();
  const lines = Array.from({ length: MATCHES }, (_, n) => encodeMatch(withId(doc, `season-match${n}`)));
  filePicker.text = encodeBackup({ createdAt: doc.match.createdAt, ruleSets: [], lines });
  let app = await launchApp();
  await app.previewRestore();
  await app.restore(app.useBackupTask.getState().preview.backup, false);
  expect(app.state().docs).toEqual({});
  const bytes = [...phone.rows.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0);
  expect(bytes).toBeLessThan(MATCHES * 70_000);
  expect(phone.rows.get('index').length).toBeLessThan(MATCHES * 400);

  const read = [];
  phone.onCall = (_, key) => void read.push(key);
  app = await launchApp();
  expect(app.state().rows).toHaveLength(MATCHES);
  expect(read.filter((key) => key?.startsWith('match:'))).toEqual([]);
  expect((await app.openMatch('season-match7')).events).toHaveLength(300);
});
