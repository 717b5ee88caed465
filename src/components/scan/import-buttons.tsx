import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { useKeyboardUp } from '@/hooks/use-keyboard-up';
import { themedStyles } from '@/hooks/use-theme';
import type { PerTeam } from '@/lib/match/types';
import type { Squad } from '@/lib/sheet/squads';
import { goToStep, previewSquad, startScan, type ImportTarget } from '@/store/sheet-import';
import { lastSquad } from '@/store/squads';

function Source({
  open,
  ...button
}: Pick<ButtonProps, 'testID' | 'icon' | 'label'> & { open: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Button
      preset="link"
      style={styles.source}
      onPress={() => {
        Keyboard.dismiss();
        open();
      }}
      {...button}
    />
  );
}

/** The ways to fill a sheet without typing it. */
export function ImportButtons({ target: { names, team, matchId } }: { target: ImportTarget }): ReactNode {
  const [squads, setSquads] = useState<Partial<PerTeam<Squad>>>({});
  useEffect(() => {
    void Promise.all([lastSquad(names.home, matchId), lastSquad(names.away, matchId)]).then(([home, away]) =>
      setSquads({ home, away }),
    );
  }, [names.home, names.away, matchId]);
  // On a small phone the rows being typed need the room.
  if (useKeyboardUp()) return null;
  const squad = squads[team];
  return (
    <Row gap={6} style={WRAPPED}>
      <Source testID="scan-sheet" icon="scan-outline" label="Scan sheet" open={() => void startScan()} />
      <Source
        testID="paste-sheet"
        icon="clipboard-outline"
        label={squad ? 'Paste' : 'Paste list'}
        open={() => goToStep('paste')}
      />
      {squad && (
        <Source
          testID="last-squad"
          icon="time-outline"
          label="Last squad"
          open={() => previewSquad(squad, team)}
        />
      )}
    </Row>
  );
}

const WRAPPED = { flexWrap: 'wrap' } as const;

const useStyles = themedStyles((colors) => ({
  source: {
    flexGrow: 1,
    gap: 4,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
