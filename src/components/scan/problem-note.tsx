import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import type { Problem } from '@/store/sheet-import';

interface ProblemNoteProps extends Problem {
  icon?: IconName;
  testID?: string;
}

export function ProblemNote({
  title,
  advice,
  icon = 'alert-circle-outline',
  testID = 'scan-problem',
}: ProblemNoteProps): ReactNode {
  const styles = useStyles();
  return (
    <Row testID={testID} role="alert" gap={SPACE.md} style={styles.note}>
      <Icon name={icon} size={24} tone="warn" />
      <Column grow gap={2}>
        <Txt variant="button">{title}</Txt>
        <Txt variant="prose" tone="slate">
          {advice}
        </Txt>
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    alignItems: 'flex-start',
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.warn,
    backgroundColor: colors.page,
  },
}));
