import type { ReactNode } from 'react';

import { Txt } from '@/components/ui/txt';
import type { Format, Rules } from '@/constants/formats';
import { ruleTerms } from '@/lib/setup/rule-sets';

export function RulesLine({ format, rules }: { format: Format; rules: Rules }): ReactNode {
  // No-break spaces keep each value on the line of its name.
  const terms = ruleTerms(format, rules).map((term) => term.replace(/ /g, '\u00a0'));
  return (
    <Txt testID="rules-line" variant="caption" tone="soft">
      {terms.join('\u00a0· ')}
    </Txt>
  );
}
