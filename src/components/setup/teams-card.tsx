import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { KITS, RADIUS, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { otherTeam } from '@/lib/match/sheets';
import { TEAMS, type PerTeam, type SheetRow, type Team } from '@/lib/match/types';
import { teamKit } from '@/lib/match/wording';
import { kitValues } from '@/lib/setup/match-form';
import { namedCount } from '@/lib/sheet/fit';

import { TextEntry } from './form-fields';
import { KitSheet } from './kit-sheet';
import { KnownTeams } from './known-teams';
import { fillIn, type SetupForm } from './use-setup-form';

const SIDE_LABELS: PerTeam<string> = { home: 'Home', away: 'Away' };

function TeamEntry({ form, team }: { form: SetupForm; team: Team }): ReactNode {
  const styles = useStyles();
  const { control } = form;
  const [homeKit, awayKit, name] = useWatch({ control, name: ['homeKit', 'awayKit', `${team}Name`] });
  const [picking, setPicking] = useState(false);
  const kits = { homeKit, awayKit };
  const kit = teamKit(kits, team);
  const side = SIDE_LABELS[team];
  return (
    <Row gap={6} style={styles.team}>
      <TextEntry
        control={control}
        name={`${team}Name`}
        testID={`${team}-name`}
        label={`${side} team name`}
        prefix={side}
        placeholder="Team name"
        autoCapitalize="words"
        autoComplete="off"
        style={layout.grow}
        {...(team === 'home' && {
          deps: 'awayName',
          enterKeyHint: 'next',
          blurOnSubmit: false,
          onSubmitEditing: () => form.setFocus('awayName'),
        })}
      />
      <Tap
        testID={`${team}-kit`}
        label={`${side} kit: ${KITS[kit].label}`}
        style={[layout.centre, styles.kit]}
        onPress={() => {
          Keyboard.dismiss();
          setPicking(true);
        }}
      >
        <Shirt kit={kit} size={28} />
      </Tap>
      {picking && (
        <KitSheet
          title={`${side} kit`}
          teamName={name}
          value={kit}
          taken={teamKit(kits, otherTeam(team))}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            fillIn(form, kitValues(kits, team, picked));
            setPicking(false);
          }}
        />
      )}
    </Row>
  );
}

interface TeamsCardProps {
  form: SetupForm;
  sheets: PerTeam<readonly SheetRow[]> | undefined;
  /** Offers the teams of past matches, whose sheets go into the draft. */
  fromHistory?: boolean;
  onOpenSheets: () => void;
}

export function TeamsCard({ form, sheets, fromHistory, onOpenSheets }: TeamsCardProps): ReactNode {
  const named = TEAMS.map((team) => namedCount(sheets?.[team] ?? []));
  return (
    <Card title="Teams">
      {TEAMS.map((team) => (
        <View key={team}>
          <TeamEntry form={form} team={team} />
          {fromHistory && <KnownTeams form={form} team={team} />}
        </View>
      ))}
      <LinkRow
        testID="team-sheets"
        icon="people-outline"
        label="Team sheets"
        value={named.some(Boolean) ? `${named.join(' and ')} named` : 'Optional'}
        onPress={onOpenSheets}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  team: { alignItems: 'flex-start' },
  kit: {
    width: 52,
    height: TARGET + 2,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
}));
