import fc from 'fast-check';

import { memoSum } from '@/lib/memo';

test('a running sum equals the plain one, wherever the list is changed', () => {
  const change = fc.tuple(fc.nat(120), fc.nat(3), fc.array(fc.nat(9), { maxLength: 40, size: 'max' }));
  fc.assert(
    fc.property(fc.array(change, { maxLength: 30, size: 'max' }), (changes) => {
      const joined = memoSum('', (text, items) => text + items.join(''));
      let list = [];
      for (const [back, removed, added] of changes) {
        list = list.toSpliced(Math.max(0, list.length - back), removed, ...added);
        expect(joined(list)).toBe(list.join(''));
      }
    }),
    { seed: 11 },
  );
});

test('an item added to a long list does not have the whole list added up again', () => {
  let seen = 0;
  const count = memoSum(0, (sum, items) => ((seen += items.length), sum + items.length));
  const list = Array(2000).fill('event');
  count(list);
  seen = 0;
  expect(count([...list, 'try'])).toBe(2001);
  expect(seen).toBeLessThan(20);
});
