import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card, Divider } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { Wordmark } from '@/components/ui/mark';
import { layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';

export function AboutCard(): ReactNode {
  return (
    <Card title="About">
      <Row>
        <Wordmark />
        <Txt tone="soft" align="right" style={layout.grow}>{`Version ${Constants.expoConfig?.version}`}</Txt>
      </Row>
      <Txt variant="strong">Privacy</Txt>
      <Txt tone="soft">
        Ruckside has no account and no server, and collects nothing. Matches, names and scanned photos stay on
        this device. Nothing leaves it unless you share it.
      </Txt>
      <Divider />
      <LinkRow
        testID="open-licences"
        icon="ribbon-outline"
        label="Open-source licences"
        onPress={() => router.navigate('/licences')}
      />
    </Card>
  );
}
