import { useState, type ReactNode } from 'react';

import { Button, IconButton } from '@/components/ui/button';
import { layout, Row } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { FORMATS } from '@/constants/formats';
import { RADIUS, SPACE, TARGET } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { ruleTerms, type RuleSet } from '@/lib/setup/rule-sets';
import { deleteRuleSet } from '@/store/rule-sets';

/** Deleting asks in the row itself, since it is already inside a sheet. */
export function SavedRuleSet({ set, onPick }: { set: RuleSet; onPick: () => void }): ReactNode {
  const styles = useStyles();
  const [asking, setAsking] = useState(false);
  if (asking) {
    return (
      <Row gap={SPACE.xs} style={styles.row}>
        <Txt variant="strong" lines={2} style={layout.grow}>{`Delete “${set.name}”?`}</Txt>
        <Button
          small
          preset="danger"
          testID="confirm-delete-rule-set"
          label="Delete"
          onPress={() => deleteRuleSet(set.name)}
        />
        <Button preset="plain" testID="keep-rule-set" label="Keep" onPress={() => setAsking(false)} />
      </Row>
    );
  }
  return (
    <Row gap={SPACE.xs} style={styles.row}>
      <Tap
        testID="saved-rule-set"
        label={`Load ${set.name}`}
        onPress={onPick}
        style={[layout.grow, styles.pick]}
      >
        <Txt variant="strong" lines={1}>
          {set.name}
        </Txt>
        <Txt variant="caption" tone="soft" lines={1}>
          {[FORMATS[set.format].label, ...ruleTerms(set.format, set.rules)].join(' · ')}
        </Txt>
      </Tap>
      <IconButton
        testID="delete-rule-set"
        icon="trash-outline"
        size={20}
        label={`Delete ${set.name}`}
        onPress={() => setAsking(true)}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { padding: SPACE.xs, paddingLeft: SPACE.md, borderRadius: RADIUS.tile, backgroundColor: colors.page },
  pick: { justifyContent: 'center', gap: 2, minHeight: TARGET },
}));
