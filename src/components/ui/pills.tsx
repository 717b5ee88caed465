import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { Tap } from './tap';
import { Txt } from './txt';

export interface Choice<Value> {
  value: Value;
  label: string;
  testID?: string;
}

interface PillsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Equal widths on one line, with long labels cut. Otherwise pills fit their labels, and wrap. */
  even?: boolean;
}

export function Pills<Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  even,
}: PillsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tap
            key={choice.value}
            testID={choice.testID}
            role="radio"
            aria-checked={chosen}
            label={choice.label}
            onPress={() => onChange(choice.value)}
            style={[styles.pill, even && styles.even, chosen && styles.chosen]}
          >
            <Txt variant={chosen ? 'strong' : 'body'} tone={chosen ? 'inverse' : 'ink'} lines={1}>
              {choice.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    paddingHorizontal: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tile,
  },
  even: { flexBasis: 0 },
  chosen: { backgroundColor: colors.slate },
}));
