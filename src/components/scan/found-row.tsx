import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Field, FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { SPACE, TARGET, type KitId } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { PreviewRow } from '@/lib/sheet/preview';

interface FoundRowProps {
  row: PreviewRow;
  kit: KitId;
  /** The name that the sheet has for this number. */
  current?: string;
  error?: string;
  onToggle: () => void;
  onCorrect: (changes: Partial<Pick<PreviewRow, 'number' | 'name'>>) => void;
}

export function FoundRow({ row, kit, current, error, onToggle, onCorrect }: FoundRowProps): ReactNode {
  const styles = useStyles();
  const [editing, setEditing] = useState(false);
  const { number, name, selected, doubt } = row;
  const replaces =
    current && current !== name ? `${selected ? 'Replaces' : 'Would replace'} ${current}` : undefined;
  return (
    <View testID="scan-row" style={styles.row}>
      <Row gap={0}>
        <Tap
          testID="scan-tick"
          role="checkbox"
          aria-checked={selected}
          label={[`${number} ${name}`, error ?? doubt, replaces].filter(Boolean).join('. ')}
          onPress={onToggle}
          style={[layout.row, layout.grow, styles.tick]}
        >
          <View style={[layout.centre, styles.box, selected && styles.ticked]}>
            {selected && <Icon name="checkmark" size={18} tone="inverse" />}
          </View>
          <Shirt kit={kit} size={34} number={Number(number) || undefined} />
          <Column grow gap={2}>
            <Txt variant="button" tone={selected ? 'ink' : 'soft'} lines={4}>
              {name}
            </Txt>
            <FieldError message={error} />
            {doubt && !error ? (
              <Txt variant="captionStrong" tone="warn">
                {doubt}
              </Txt>
            ) : null}
            {replaces ? (
              <Txt variant="caption" tone="soft" lines={1}>
                {replaces}
              </Txt>
            ) : null}
          </Column>
        </Tap>
        <IconButton
          testID="scan-edit"
          label={editing ? 'Done correcting' : `Correct ${number} ${name}`}
          aria-expanded={editing}
          icon={editing ? 'chevron-up' : 'create-outline'}
          size={20}
          onPress={() => setEditing(!editing)}
        />
      </Row>
      {editing && (
        <Row gap={6} style={styles.fields}>
          <Field
            numeric
            testID="scan-number"
            label="Number"
            value={number}
            maxLength={3}
            onChangeText={(typed) => onCorrect({ number: typed })}
            style={styles.number}
          />
          <Field
            autoFocus
            testID="scan-name"
            label="Name"
            value={name}
            autoCapitalize="words"
            autoComplete="off"
            enterKeyHint="done"
            onChangeText={(typed) => onCorrect({ name: typed })}
            onSubmitEditing={() => setEditing(false)}
            style={layout.grow}
          />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderTopWidth: 1, borderColor: colors.line },
  tick: { gap: SPACE.sm + 2, minHeight: TARGET + 4, paddingVertical: 6, paddingLeft: 2 },
  box: { width: 24, height: 24, borderRadius: 7, borderWidth: 2, borderColor: colors.soft },
  ticked: { borderColor: colors.brand, backgroundColor: colors.brand },
  fields: { paddingBottom: SPACE.sm },
  number: { width: 70 },
}));
