import type { Href } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TeamPills } from '@/components/match/team-pills';
import { ImportButtons } from '@/components/scan/import-buttons';
import { ImportSheet } from '@/components/scan/import-sheet';
import { LeaveGuard } from '@/components/shell/leave-guard';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { otherTeam, perTeam } from '@/lib/match/sheets';
import type { MatchSetup, PerTeam, SheetRow, Team } from '@/lib/match/types';
import { teamKit, teamName } from '@/lib/match/wording';
import { namedCount } from '@/lib/sheet/fit';
import { addLine, linesOf, nameError, nextFreeNumber, rowsOf, type Lines } from '@/lib/sheet/lines';
import { applyPreview, type PreviewList } from '@/lib/sheet/preview';

import { LineList, type Edit } from './line-list';
import { useRowFocus } from './use-row-focus';

/** A tab, and the row in it that has the cursor. */
export interface Place {
  team: Team;
  number?: number;
}

interface SheetEditorProps {
  setup: Pick<MatchSetup, 'homeName' | 'awayName' | 'homeKit' | 'awayKit' | 'rules'>;
  /** Absent for a match that is being set up. */
  matchId?: string;
  /** Read once, as the editor opens. */
  sheets: PerTeam<readonly SheetRow[]>;
  opensAt: Place;
  back: Href;
  right?: ReactNode;
  /** Stores the sheets as they are typed, so that a kill loses no name. `undefined` is as they were. */
  onChange: (sheets: PerTeam<SheetRow[]> | undefined) => void;
}

function firstMistake(sheets: PerTeam<Lines>, from: Team): Required<Place> | undefined {
  for (const team of [from, otherTeam(from)]) {
    const line = sheets[team].find(nameError);
    if (line) return { team, number: line.number };
  }
  return undefined;
}

function Counts({ lines, onField }: { lines: Lines; onField: number }): ReactNode {
  const starting = lines.filter((line) => line.starter).length;
  const odd = `${Math.abs(starting - onField)} ${starting > onField ? 'too many' : 'short'}`;
  return (
    <Heading
      title={`${namedCount(lines)} of ${lines.length} named`}
      aside={
        <Txt testID="starter-count" variant="captionStrong" tone={starting === onField ? 'soft' : 'warn'}>
          {starting === onField ? `${starting} starting` : `${starting} starting, ${odd}`}
        </Txt>
      }
    />
  );
}

export function SheetEditor({
  setup,
  matchId,
  sheets,
  opensAt,
  back,
  right,
  onChange,
}: SheetEditorProps): ReactNode {
  const { onField } = setup.rules;
  const [opening] = useState(() => perTeam((side) => linesOf(sheets[side], onField)));
  const [edited, setEdited] = useState(opening);
  const [{ team, number: focusNumber }, setPlace] = useState(opensAt);
  const [saved, setSaved] = useState(false);
  const rows = useRowFocus();
  const changed = JSON.stringify(edited) !== JSON.stringify(opening);
  const free = nextFreeNumber(edited[team]);
  const result = (): PerTeam<SheetRow[]> => perTeam((side) => rowsOf(edited[side], onField));
  const edit = (change: Edit): void => setEdited((all) => ({ ...all, [team]: change(all[team]) }));

  const report = useEffectEvent(() => {
    if (!firstMistake(edited, team)) onChange(changed ? result() : undefined);
  });
  useEffect(() => {
    if (edited !== opening) report();
  }, [edited, opening]);

  const add = (): void => {
    if (free === undefined) return;
    edit((lines) => addLine(lines, free, onField));
    setPlace({ team, number: free });
  };
  const names = perTeam((side) => teamName(setup, side));
  const target = { team, names, matchId };
  const fill = (lists: readonly PreviewList[]): void => {
    setEdited((all) => applyPreview(all, lists, onField));
    if (!lists.some((list) => list.team === team)) setPlace({ team: otherTeam(team) });
  };
  const save = (): void => {
    const mistake = firstMistake(edited, team);
    if (mistake) {
      setPlace(mistake);
      if (mistake.team === team) rows.focus(mistake.number);
      return;
    }
    setSaved(true);
  };

  return (
    <Screen
      title="Team sheets"
      back={back}
      right={right}
      scroll={false}
      footer={
        <>
          <Button
            testID="add-number"
            preset="quiet"
            icon="add"
            label="Add number"
            disabled={free === undefined}
            onPress={add}
          />
          <Button grow testID="save-sheet" label="Save" onPress={save} />
        </>
      }
    >
      <Column style={styles.head}>
        <TeamPills match={setup} value={team} onChange={(side) => setPlace({ team: side })} />
        <ImportButtons target={target} />
        <Counts lines={edited[team]} onField={onField} />
      </Column>
      <LineList
        key={team}
        lines={edited[team]}
        kit={teamKit(setup, team)}
        onField={onField}
        focusNumber={focusNumber}
        rows={rows}
        onEdit={edit}
      />
      <ImportSheet target={target} teams={setup} sheets={edited} onApply={fill} />
      <LeaveGuard changed={changed} saved={saved} back={back} onDiscard={() => onChange(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md } });
