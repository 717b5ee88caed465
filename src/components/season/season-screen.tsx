import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/shell/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { clubsIn } from '@/lib/season/fixtures';
import { useMatches } from '@/store/matches';

import { ClubSeason } from './club-season';

export function SeasonScreen(): ReactNode {
  const clubs = clubsIn(useMatches((state) => state.rows));
  const [chosen, setChosen] = useState<string>();
  const club = clubs.find(({ key }) => key === chosen) ?? clubs[0];
  if (club) return <ClubSeason key={club.key} club={club} clubs={clubs} onChoose={setChosen} />;
  return (
    <Screen title="Season">
      <EmptyState
        icon="podium-outline"
        title="No results yet"
        message="Finish a match, and each team’s results, minutes and scorers add up here."
      />
    </Screen>
  );
}
