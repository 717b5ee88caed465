import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { layout, Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { X_LIMIT } from '@/lib/share/x-length';

export function XCounter({ length }: { length: number }): ReactNode {
  return (
    <Txt
      testID="share-count"
      tone={length > X_LIMIT ? 'live' : 'ink'}
      style={[displayStyle(20), { marginVertical: -3 }]}
    >
      {`${length} / ${X_LIMIT}`}
    </Txt>
  );
}

export function XWarning({ length, onTrim }: { length: number; onTrim?: () => void }): ReactNode {
  if (length <= X_LIMIT) return null;
  return (
    <Row role="alert" gap={6}>
      <Icon name="warning-outline" tone="live" size={18} />
      <Txt variant="caption" tone="live" style={layout.grow}>
        {`${length - X_LIMIT} over the limit for X. You can still send it.`}
      </Txt>
      {onTrim && (
        <Button small testID="share-trim" preset="quiet" label="Trim to score only" onPress={onTrim} />
      )}
    </Row>
  );
}
