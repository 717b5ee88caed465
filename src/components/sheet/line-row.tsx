import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Field } from '@/components/ui/field';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS, TARGET, type KitId } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { nameError, type SheetLine } from '@/lib/sheet/lines';

import type { RowFocus } from './use-row-focus';

interface LineRowProps {
  line: SheetLine;
  kit: KitId;
  autoFocus: boolean;
  rows: RowFocus;
  onChange: (number: number, changes: Partial<SheetLine>) => void;
  onNumber: (number: number) => void;
}

/** Memoised by hand, so that a keystroke redraws one row of up to 99. */
export const LineRow = memo(function LineRow({
  line,
  kit,
  autoFocus,
  rows,
  onChange,
  onNumber,
}: LineRowProps): ReactNode {
  const styles = useStyles();
  const { number, starter } = line;
  return (
    <Row gap={6} style={styles.row}>
      <Tap
        testID={`sheet-number-${number}`}
        label={`Swap, change or remove number ${number}`}
        onPress={() => onNumber(number)}
        style={styles.target}
      >
        <Shirt kit={kit} size={38} number={number} />
      </Tap>
      <Field
        ref={(input) => rows.attach(number, input)}
        testID={`sheet-name-${number}`}
        label={`Name for number ${number}`}
        placeholder="Name"
        value={line.name}
        error={nameError(line)}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        blurOnSubmit={false}
        onChangeText={(name) => onChange(number, { name })}
        onFocus={rows.reveal}
        onSubmitEditing={() => rows.focusAfter(number)}
        style={layout.grow}
      />
      <Tap
        testID={`sheet-starter-${number}`}
        role="switch"
        aria-checked={starter}
        label={`Number ${number} starts`}
        onPress={() => onChange(number, { starter: !starter })}
        style={styles.target}
      >
        <View style={[layout.centre, styles.place, starter && styles.starts]}>
          <Txt variant={starter ? 'captionStrong' : 'caption'} tone={starter ? 'inverse' : 'soft'}>
            {starter ? 'Starts' : 'Bench'}
          </Txt>
        </View>
      </Tap>
    </Row>
  );
});

const useStyles = themedStyles((colors) => ({
  row: { alignItems: 'flex-start' },
  target: { alignItems: 'center', justifyContent: 'center', minWidth: TARGET, height: TARGET + 2 },
  place: { width: 62, height: 30, borderRadius: RADIUS.pill, backgroundColor: colors.tile },
  starts: { backgroundColor: colors.slate },
}));
