import { useEffect, useState } from 'react';

import type { Fixture } from '@/lib/season/fixtures';
import { readSeason, type Season } from '@/store/season';

/** Undefined while the matches are being read. */
export function useSeasonPlayers(fixtures: readonly Fixture[]): Season | undefined {
  const [read, setRead] = useState<{ fixtures: readonly Fixture[]; season: Season }>();
  const fresh =
    read?.fixtures.length === fixtures.length &&
    fixtures.every(
      ({ row, side }, index) => read.fixtures[index]?.row === row && read.fixtures[index].side === side,
    );
  useEffect(() => {
    if (fresh) return;
    const reading = new AbortController();
    void readSeason(fixtures, reading.signal).then((season) => season && setRead({ fixtures, season }));
    return () => reading.abort();
  }, [fixtures, fresh]);
  return fresh ? read.season : undefined;
}
