import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { layout, Row } from './stack';
import { Txt } from './txt';

interface HeadingProps {
  title: string;
  /** Sits at the right end of the heading's line. */
  aside?: ReactNode;
}

export function Heading({ title, aside }: HeadingProps): ReactNode {
  return (
    <Row>
      <Txt role="heading" aria-level={2} variant="heading" tone="soft" style={layout.grow}>
        {title}
      </Txt>
      {aside}
    </Row>
  );
}

export function Card({
  title,
  aside,
  children,
  style,
  ...rest
}: Partial<HeadingProps> & ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...rest}>
      {title !== undefined && <Heading title={title} aside={aside} />}
      {children}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  divider: { height: 1, backgroundColor: colors.line },
}));
