import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Pills, type Choice } from '@/components/ui/pills';
import { Column, layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { goBack, matchHref } from '@/hooks/navigation';
import { useNow } from '@/hooks/use-now';
import type { MatchDoc } from '@/lib/match/types';
import { nearTime } from '@/lib/report/occasion';
import { hasHealthData } from '@/lib/report/privacy';
import { bulletinOf, hasNoNews, stageText } from '@/lib/share/bulletin';
import type { ShareChoice } from '@/lib/share/choices';
import { messageOf } from '@/lib/share/message';
import { xLength } from '@/lib/share/x-length';
import { changeSettings, useSettings } from '@/store/settings';
import { copyText, shareUpdate } from '@/store/sharing';

import { HealthSwitch } from './health-switch';
import { ImageCard } from './image-card';
import { MessagePreview } from './message-preview';
import { XCounter, XWarning } from './x-counter';

function choices<Value extends string>(testID: string, labels: Record<Value, string>): Choice<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({
    value,
    label: labels[value],
    testID: `${testID}-${value}`,
  }));
}

const FORMATS = choices('share-format', { text: 'Text', card: 'Score card', image: 'Image card' });
const SCOPES = choices('share-scope', { full: 'Full log', since: 'Since last share', score: 'Score only' });
const CHANNELS = choices('share-tab', { x: 'X', whatsapp: 'WhatsApp' });

export function ShareScreen({ doc }: { doc: MatchDoc }): ReactNode {
  const { id, shareMarks, lastSharedAt } = doc.match;
  const choice = useSettings((settings) => settings.share);
  // These two are never remembered: each share starts private, and in the scorer's usual scope.
  const [trimmed, setTrimmed] = useState(false);
  const [health, setHealth] = useState(false);
  const [repeating, setRepeating] = useState(false);
  const [progress, setProgress] = useState<'ready' | 'sending' | 'sent'>('ready');
  const card = useRef<View>(null);
  const focused = useIsFocused();
  const now = useNow(doc, stageText);

  const { format, channel } = choice;
  const scope = trimmed ? 'score' : choice.scope;
  const choose = (change: Partial<ShareChoice>): void => {
    if (change.scope) setTrimmed(false);
    changeSettings({ share: { ...choice, ...change } });
  };
  const mark = shareMarks?.[repeating ? 1 : 0];
  const bulletin = bulletinOf(doc, { scope, mark, health }, now);
  const message = messageOf(bulletin, format, channel);
  const length = channel === 'x' ? xLength(message) : 0;

  const send = async (): Promise<void> => {
    setProgress('sending');
    setProgress((await shareUpdate(doc, card.current ?? message, mark)) ? 'sent' : 'ready');
  };
  useEffect(() => {
    if (progress === 'sent' && focused) goBack(matchHref(id));
  }, [progress, focused, id]);

  return (
    <Screen
      title="Share"
      back={matchHref(id)}
      footer={
        <>
          <Button
            testID="share-copy"
            preset="quiet"
            icon="copy-outline"
            label={format === 'image' ? 'Copy caption' : 'Copy'}
            onPress={() => void copyText(message)}
          />
          <Button
            grow
            testID="share-send"
            icon="share-outline"
            label="Share"
            disabled={progress !== 'ready'}
            onPress={() => void send()}
          />
        </>
      }
    >
      <Card title="Format">
        <Pills
          label="Format"
          choices={FORMATS}
          value={format}
          onChange={(value) => choose({ format: value })}
        />
      </Card>
      <Card title="Scope">
        <Pills label="Scope" choices={SCOPES} value={scope} onChange={(value) => choose({ scope: value })} />
      </Card>
      <Card title="Preview" aside={channel === 'x' && <XCounter length={length} />}>
        <Pills
          even
          label="Preview for"
          choices={CHANNELS}
          value={channel}
          onChange={(value) => choose({ channel: value })}
        />
        <XWarning length={length} onTrim={scope === 'score' ? undefined : () => setTrimmed(true)} />
        <Column testID="share-preview">
          {format === 'image' && <ImageCard ref={card} bulletin={bulletin} />}
          <MessagePreview message={message} channel={channel} />
        </Column>
        <Row>
          <Txt testID="last-shared" variant="caption" tone="soft" style={layout.grow}>
            {lastSharedAt ? `Last shared ${nearTime(lastSharedAt, now)}` : 'Nothing sent yet'}
          </Txt>
          {lastSharedAt && !repeating && hasNoNews(bulletin) ? (
            <Button
              testID="share-repeat"
              preset="link"
              label="Repeat that update"
              onPress={() => setRepeating(true)}
            />
          ) : null}
        </Row>
      </Card>
      {scope !== 'score' && hasHealthData(doc) && (
        <Card>
          <HealthSwitch value={health} onChange={setHealth} />
        </Card>
      )}
    </Screen>
  );
}
