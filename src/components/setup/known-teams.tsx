import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, ScrollView, View } from 'react-native';

import { Dialog } from '@/components/ui/dialog';
import { Icon, type IconName } from '@/components/ui/icon';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { otherTeam } from '@/lib/match/sheets';
import type { Team } from '@/lib/match/types';
import { teamKit } from '@/lib/match/wording';
import { counted } from '@/lib/numbers';
import { shortDate } from '@/lib/report/occasion';
import { kitValues } from '@/lib/setup/match-form';
import { namedCount } from '@/lib/sheet/fit';
import { completions, hasOtherNames, knownTeam, type KnownTeam, type Squad } from '@/lib/sheet/squads';
import { draftSheets, keepDraftSquad } from '@/store/draft';
import { useMatches } from '@/store/matches';
import { lastSquad } from '@/store/squads';

import { fillIn, type SetupForm } from './use-setup-form';

function Note({ icon, text, testID }: { icon: IconName; text: string; testID?: string }): ReactNode {
  return (
    <Row gap={6} style={useStyles().note}>
      <Icon name={icon} size={18} tone="soft" />
      <Txt testID={testID} variant="caption" tone="soft" style={layout.grow}>
        {text}
      </Txt>
    </Row>
  );
}

/**
 * Teams from history that complete a name; a tap brings the kit and the last sheet too. The strip keeps one
 * height whatever is typed or focused, so nothing below it moves under the thumb.
 */
export function KnownTeams({ form, team }: { form: SetupForm; team: Team }): ReactNode {
  const styles = useStyles();
  const history = useMatches((state) => state.rows);
  const [typed, opponent] = useWatch({
    control: form.control,
    name: [`${team}Name`, `${otherTeam(team)}Name`],
  });
  const [picked, setPicked] = useState<{ name: string; squad?: Squad }>();
  const [offer, setOffer] = useState<Squad>();
  if (history.length === 0) return null;

  const bring = (name: string, squad: Squad | undefined): void => {
    if (squad || picked?.squad) keepDraftSquad(team, squad);
    setPicked({ name, squad });
    setOffer(undefined);
  };
  const pick = async ({ name, kit }: KnownTeam): Promise<void> => {
    Keyboard.dismiss();
    const kits = form.getValues();
    // Of two teams that play in one colour, the first to be picked keeps it.
    const clash = knownTeam(history, opponent)?.kit === kit && teamKit(kits, otherTeam(team)) === kit;
    fillIn(form, { [`${team}Name`]: name, ...(!clash && kitValues(kits, team, kit)) });
    const squad = await lastSquad(name);
    const rows = draftSheets()?.[team] ?? [];
    if (hasOtherNames(rows, picked?.squad) && hasOtherNames(rows, squad)) setOffer(squad);
    else bring(name, squad);
  };

  if (picked?.name === typed) {
    const { squad } = picked;
    const text = squad
      ? `${counted(namedCount(squad.rows), 'name')} brought from ${shortDate(squad.playedAt)}`
      : 'No names saved for this team yet';
    return <Note testID={`${team}-squad`} icon="checkmark-circle-outline" text={text} />;
  }
  const teams = completions(history, typed, opponent);
  if (teams.length === 0)
    return <Note icon="bookmark-outline" text="Its kit and sheet will be here next time" />;
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {teams.map((known) => (
          <Tap
            key={known.name}
            testID={`${team}-suggestion`}
            label={`${known.name}, with its last sheet and kit`}
            style={styles.target}
            onPress={() => void pick(known)}
          >
            <View style={[layout.row, styles.chip]}>
              <Shirt kit={known.kit} size={18} />
              <Txt>{known.name}</Txt>
            </View>
          </Tap>
        ))}
      </ScrollView>
      {offer && (
        <Dialog
          title="Replace the names?"
          message={`The ${team} sheet already has names. The sheet from ${shortDate(offer.playedAt)} would take their place.`}
          confirmLabel="Replace"
          cancelLabel="Keep my names"
          onConfirm={() => bring(typed, offer)}
          onCancel={() => setOffer(undefined)}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  note: { minHeight: TARGET, paddingHorizontal: SPACE.xs },
  strip: { gap: 6 },
  target: { justifyContent: 'center', minHeight: TARGET },
  chip: {
    gap: 6,
    minHeight: 34,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
}));
