import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE, TARGET, type ColorName } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Column } from './stack';
import { Tap, type TapProps } from './tap';
import { Txt } from './txt';

interface RowProps extends TapProps {
  icon?: IconName;
  /** A second, quieter line. */
  note?: string;
  tone?: ColorName;
}

function PressableRow({ icon, label, note, tone, children, ...rest }: RowProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap label={note ? `${label}. ${note}` : label} style={styles.row} {...rest}>
      {icon && <Icon name={icon} tone={tone} />}
      <Column grow gap={2}>
        <Txt variant="strong" tone={tone}>
          {label}
        </Txt>
        {note !== undefined && (
          <Txt variant="caption" tone="soft">
            {note}
          </Txt>
        )}
      </Column>
      {children}
    </Tap>
  );
}

/** A row that leads somewhere. */
export function LinkRow({ value, ...rest }: Omit<RowProps, 'children'> & { value?: string }): ReactNode {
  return (
    <PressableRow {...rest}>
      {value !== undefined && (
        <Txt variant="caption" tone="soft">
          {value}
        </Txt>
      )}
      <Icon name="chevron-forward" size={18} tone="soft" />
    </PressableRow>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'children' | 'onPress'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so a wet thumb cannot miss it. */
export function SwitchRow({ value, onChange, ...rest }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rest}>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="checkmark" size={16} tone="brand" />}
        </View>
      </View>
    </PressableRow>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm + 2,
    minHeight: TARGET,
    paddingVertical: SPACE.xs,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.soft,
    backgroundColor: colors.tile,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.brand, backgroundColor: colors.brand },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    backgroundColor: colors.soft,
  },
  thumbOn: { backgroundColor: colors.inverse },
}));
