import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TeamPills } from '@/components/match/team-pills';
import { Button } from '@/components/ui/button';
import { Card, Heading } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field';
import { Shirt } from '@/components/ui/shirt';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { teamKit, teamName } from '@/lib/match/wording';
import { counted } from '@/lib/numbers';
import {
  correctRow,
  rowError,
  swapTeams,
  tickAll,
  tickedRows,
  toggleRow,
  type PreviewList,
  type PreviewRow,
} from '@/lib/sheet/preview';
import { giveFeedback } from '@/store/feedback';
import { endImport, showPreview, useSheetImport } from '@/store/sheet-import';

import { FoundRow } from './found-row';
import type { StepProps } from './step';

function WhichIsWhich({
  lists,
  teams,
}: Pick<StepProps, 'teams'> & { lists: readonly PreviewList[] }): ReactNode {
  return (
    <Card title="Two teams: which is which?">
      <Row>
        <Column grow>
          {lists.map(({ team, heading, rows }, index) => (
            <Row key={index} testID="scan-side">
              <Shirt kit={teamKit(teams, team)} size={28} />
              <Column grow gap={0}>
                <Txt variant="name" lines={1}>
                  {teamName(teams, team)}
                </Txt>
                <Txt variant="caption" tone="soft" lines={1}>
                  {heading ? `Listed as “${heading}”` : `The list with ${rows[0]?.name}`}
                </Txt>
              </Column>
            </Row>
          ))}
        </Column>
        <Button
          small
          testID="scan-swap"
          preset="quiet"
          icon="swap-vertical"
          label="Swap"
          onPress={() => showPreview(swapTeams(lists))}
        />
      </Row>
    </Card>
  );
}

interface FoundListProps extends Pick<StepProps, 'teams' | 'sheets'> {
  list: PreviewList;
  title: string;
  onChange: (rows: PreviewRow[]) => void;
}

function FoundList({ list: { team, rows }, title, teams, sheets, onChange }: FoundListProps): ReactNode {
  const anyTicked = rows.some(({ selected }) => selected);
  const doubts = rows.filter(({ doubt }) => doubt).length;
  return (
    <View>
      <Heading
        title={doubts > 0 ? `${title} · ${doubts} to check` : title}
        aside={
          <Button
            testID={`scan-all-${team}`}
            preset="link"
            label={anyTicked ? 'Untick all' : 'Tick all'}
            onPress={() => onChange(tickAll(rows, !anyTicked))}
          />
        }
      />
      {rows.map((row, index) => (
        <FoundRow
          key={index}
          row={row}
          kit={teamKit(teams, team)}
          current={sheets[team].find(({ number }) => number === Number(row.number))?.name.trim()}
          error={rowError(row, rows)}
          onToggle={() => onChange(toggleRow(rows, row))}
          onCorrect={(changes) => onChange(correctRow(rows, row, changes))}
        />
      ))}
    </View>
  );
}

export function Preview({ teams, sheets }: StepProps): ReactNode {
  const lists = useSheetImport((state) => state.lists);
  const only = lists.length === 1 ? lists[0] : undefined;
  return (
    <>
      {only ? (
        <TeamPills
          testID="scan-team"
          match={teams}
          value={only.team}
          onChange={(team) => showPreview([{ ...only, team }])}
        />
      ) : (
        <WhichIsWhich lists={lists} teams={teams} />
      )}
      {lists.map((list, index) => (
        <FoundList
          key={index}
          list={list}
          title={only ? `${list.rows.length} found` : teamName(teams, list.team)}
          teams={teams}
          sheets={sheets}
          onChange={(rows) => showPreview(lists.map((other) => (other === list ? { ...list, rows } : other)))}
        />
      ))}
    </>
  );
}

export function ApplyButton({ onApply }: StepProps): ReactNode {
  const lists = useSheetImport((state) => state.lists);
  const { length } = tickedRows(lists);
  const wrong = lists.flatMap(({ rows }) => rows.filter((row) => rowError(row, rows))).length;
  return (
    <>
      <FieldError
        message={wrong > 0 ? `Correct or untick ${counted(wrong, 'marked row')} first` : undefined}
      />
      <Button
        testID="scan-apply"
        label={`Apply ${counted(length, 'name')}`}
        disabled={length === 0 || wrong > 0}
        onPress={() => {
          onApply(lists);
          endImport();
          giveFeedback('entry', `${counted(length, 'name')} filled in`);
        }}
      />
    </>
  );
}
