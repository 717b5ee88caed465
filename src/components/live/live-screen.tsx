import { Redirect, router, Stack, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { later } from '@/components/later/later';
import { OvernightOffer } from '@/components/match/overnight-offer';
import { Frame } from '@/components/shell/screen';
import { Button, IconButton } from '@/components/ui/button';
import { layout } from '@/components/ui/stack';
import { SPACE } from '@/constants/tokens';
import { usePadSize } from '@/hooks/use-pad-size';
import { useScoreFirst } from '@/hooks/use-score-first';
import { themedStyles } from '@/hooks/use-theme';
import type { MatchDoc } from '@/lib/match/types';
import { clearPrompt, type Pad as PadState } from '@/store/pad';

import { Controls } from './controls';
import { LiveSheets, type LiveSheet } from './live-sheets';
import { LiveTimers } from './live-timers';
import { LiveTitle } from './live-title';
import { Pad } from './pad';
import { PocketLock } from './pocket-lock';
import { Scoreboard } from './scoreboard';

const SideLog = later('SideLog');

function OpenMatch({ doc, pad }: { doc: MatchDoc; pad: PadState }): ReactNode {
  const styles = useStyles();
  const { compact, wide } = usePadSize();
  const [sheet, setSheet] = useState<LiveSheet>();
  const { id } = doc.match;
  const locked = sheet === 'lock';
  useFocusEffect(useCallback(() => () => clearPrompt(id), [id]));
  return (
    <Frame
      title={locked ? 'Locked' : <LiveTitle doc={doc} nudgedPause={pad.nudgedPause} />}
      back={locked ? false : '/'}
      left={
        !locked && (
          <IconButton
            testID="open-menu"
            label="Match menu"
            icon="ellipsis-horizontal"
            onPress={() => setSheet('menu')}
          />
        )
      }
      right={
        !locked && (
          <Button
            testID="open-players"
            preset="plain"
            icon="people-outline"
            label="Players"
            onPress={() => router.push(`/match/${id}/players`)}
          />
        )
      }
    >
      <View style={styles.columns}>
        <View style={layout.grow}>
          <View style={locked && styles.untouchable}>
            <Scoreboard doc={doc} compact={compact} onOpen={setSheet} />
            <LiveTimers doc={doc} compact={compact} />
          </View>
          {locked ? (
            <PocketLock onUnlock={() => setSheet(undefined)} />
          ) : (
            <>
              <ScrollView
                alwaysBounceVertical={false}
                contentContainerStyle={[styles.pad, compact && styles.tightPad]}
              >
                <OvernightOffer doc={doc} />
                <Pad doc={doc} team={pad.team} prompt={pad.prompt} compact={compact} onOpen={setSheet} />
              </ScrollView>
              <Controls doc={doc} compact={compact} onOpen={setSheet} />
            </>
          )}
        </View>
        {wide && (
          <View style={[styles.log, locked && styles.untouchable]}>
            <SideLog doc={doc} />
          </View>
        )}
      </View>
      {sheet && <LiveSheets doc={doc} team={pad.team} sheet={sheet} onOpen={setSheet} />}
    </Frame>
  );
}

// A wet thumb sliding across the pad must not leave the screen.
const NO_SWIPE = { gestureEnabled: false };

export function LiveScreen({ doc }: { doc: MatchDoc }): ReactNode {
  const shown = useScoreFirst(doc);
  if (doc.match.status === 'finished') return <Redirect href={`/match/${doc.match.id}/summary`} />;
  return (
    <>
      <Stack.Screen options={NO_SWIPE} />
      <OpenMatch {...shown} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  untouchable: { pointerEvents: 'none' },
  pad: { flexGrow: 1, gap: 6, paddingHorizontal: SPACE.sm, paddingBottom: SPACE.sm },
  tightPad: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  log: { flex: 1, borderLeftWidth: 1, borderColor: colors.line },
}));
