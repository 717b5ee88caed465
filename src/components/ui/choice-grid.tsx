import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import type { Choice } from './pills';
import { layout } from './stack';
import { Tap } from './tap';
import { Txt } from './txt';

interface ChoiceGridProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Three to a row, for more choices than a line of pills holds. */
export function ChoiceGrid<Value>({ label, choices, value, onChange }: ChoiceGridProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <View key={choice.label} style={styles.cell}>
            <Tap
              testID={choice.testID}
              role="radio"
              aria-checked={chosen}
              label={choice.label}
              onPress={() => onChange(choice.value)}
              style={[layout.centre, styles.tile, chosen && styles.chosen]}
            >
              <Txt variant={chosen ? 'strong' : 'body'} tone={chosen ? 'inverse' : 'ink'} align="center">
                {choice.label}
              </Txt>
            </Tap>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '33.3%', padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 46,
    padding: SPACE.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.tile,
  },
  chosen: { backgroundColor: colors.slate },
}));
