import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Pills } from '@/components/ui/pills';
import { Sheet } from '@/components/ui/sheet';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { useField } from '@/hooks/use-field';
import { useOpenedAt } from '@/hooks/use-opened-at';
import { momentAt } from '@/lib/match/clock';
import { minuteText } from '@/lib/match/periods';
import {
  currentPair,
  draftFrom,
  pairsOf,
  tapNumber,
  withoutPair,
  type Side,
  type SubDraft,
} from '@/lib/match/sub-draft';
import { REASON_LABELS, recordSubs, subsUsedText } from '@/lib/match/substitutions';
import type { MatchDoc, Team } from '@/lib/match/types';
import { teamKit, teamName } from '@/lib/match/wording';
import { runCommand } from '@/store/matches';

import { PairList } from './pair-list';
import { SubSide } from './sub-side';

const REASONS = (['tactical', 'injury', 'blood', 'hia'] as const).map((value) => ({
  value,
  label: REASON_LABELS[value],
  testID: `sub-reason-${value}`,
}));

interface SubSheetProps {
  doc: MatchDoc;
  team: Team;
  /** Already chosen to go off. */
  off?: number;
  onLogged?: (doc: MatchDoc) => void;
  onClose: () => void;
}

export function SubSheet({ doc, team, off, onLogged, onClose }: SubSheetProps): ReactNode {
  const { match } = doc;
  const moment = momentAt(match, useOpenedAt());
  const { players } = useField(doc, team);
  const { control, handleSubmit, reset } = useForm<SubDraft>({
    defaultValues: { ...draftFrom([]), off: String(off ?? '') },
  });
  const draft = useWatch({ control }) as SubDraft;
  const pair = currentPair(draft, players);
  const pairs = pairsOf(draft, players);
  const shared = {
    doc,
    team,
    pairs,
    control,
    onTap: (side: Side, number: number) => reset(tapNumber(draft, side, number, players)),
  };

  const confirm = handleSubmit(() => {
    const after = runCommand(match.id, recordSubs(team, pairs, moment));
    if (after) onLogged?.(after);
    onClose();
  });

  return (
    <Sheet
      tall
      title="Substitution"
      note={`${minuteText(match, moment)} · ${teamName(match, team)}`}
      badge={<Shirt kit={teamKit(match, team)} size={26} />}
      footer={
        <Button
          testID="confirm"
          label={pairs.length > 1 ? `Confirm ${pairs.length} substitutions` : 'Confirm substitution'}
          onPress={() => void confirm()}
        />
      }
      onClose={onClose}
    >
      <SubSide {...shared} side="off" players={players.filter((player) => player.inTeam)} />
      <SubSide {...shared} side="on" players={players.filter((player) => !player.inTeam)} />
      <Pills
        label="Reason"
        choices={REASONS}
        value={pair?.reason ?? draft.reason ?? 'tactical'}
        onChange={(reason) => reset({ ...draft, reason })}
      />
      <PairList
        doc={doc}
        team={team}
        players={players}
        pairs={pairs}
        onRemove={(index) => reset(withoutPair(draft, index))}
      />
      <Row>
        <Txt variant="caption" tone="soft" style={layout.grow}>
          {`${subsUsedText(doc, team)} used. Tap off, then on, for each change.`}
        </Txt>
        {pair && (
          <Button
            testID="sub-next"
            preset="link"
            icon="add"
            label="Type another"
            onPress={() => reset(draftFrom(pairs))}
          />
        )}
      </Row>
    </Sheet>
  );
}
