import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column, layout } from '@/components/ui/stack';
import { Tap, type TapProps } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

interface PromptTextProps {
  main: string;
  under?: string;
  /** The second line is a doubt about what was entered. */
  doubtful?: boolean;
}

export function PromptText({ main, under, doubtful }: PromptTextProps): ReactNode {
  return (
    <Column grow gap={0} style={useStyles().text}>
      <Txt variant="strong" lines={1} snug>
        {main}
      </Txt>
      {under ? (
        <Txt variant="caption" tone={doubtful ? 'warn' : 'soft'} lines={1} snug>
          {under}
        </Txt>
      ) : null}
    </Column>
  );
}

interface OfferProps extends Omit<TapProps, 'children'> {
  icon?: IconName;
  /** The likeliest next tap is outlined in this colour. */
  accent?: string;
  /** A doubt about the entry that led to this offer. */
  hint?: string;
}

/** A button on the prompt line. */
export function Offer({ icon, accent, hint, label, style, ...tap }: OfferProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      label={label}
      style={[layout.row, styles.offer, !!accent && { borderWidth: 2, borderColor: accent }, style]}
      {...tap}
    >
      {icon && <Icon name={icon} color={accent} />}
      <Column gap={0} style={styles.words}>
        <Txt variant="strong" lines={1} snug>
          {label}
        </Txt>
        {hint ? (
          <Txt variant="caption" tone="warn" lines={1} snug>
            {hint}
          </Txt>
        ) : null}
      </Column>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  text: { paddingLeft: SPACE.xs },
  words: { flexShrink: 1 },
  offer: {
    height: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
