import { useState, type ReactNode } from 'react';

import { ChoiceGrid } from '@/components/ui/choice-grid';
import { Sheet } from '@/components/ui/sheet';
import { monthText } from '@/lib/report/occasion';
import { monthsOf, type Club, type Span } from '@/lib/season/fixtures';

interface SpanSheetProps {
  club: Club;
  onChange: (span: Span) => void;
  onClose: () => void;
}

/** Two taps on the months in which the club has played: the first, then the last. */
export function SpanSheet({ club, onChange, onClose }: SpanSheetProps): ReactNode {
  const [first, setFirst] = useState<string>();
  const title = first ? 'To which month?' : 'From which month?';
  const choose = (month: string): void => {
    if (!first) return setFirst(month);
    onClose();
    onChange(first < month ? { from: first, to: month } : { from: month, to: first });
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceGrid
        label={title}
        choices={monthsOf(club).map((value) => ({
          value,
          label: monthText(value),
          testID: `month-${value}`,
        }))}
        value={first}
        onChange={choose}
      />
    </Sheet>
  );
}
