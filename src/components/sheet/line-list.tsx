import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACE, type KitId } from '@/constants/tokens';
import { changeLine, removeLine, swapPlayers, type Lines, type SheetLine } from '@/lib/sheet/lines';

import { LineRow } from './line-row';
import { NumberSheet } from './number-sheet';
import type { RowFocus } from './use-row-focus';

export type Edit = (lines: Lines) => Lines;

interface LineListProps {
  lines: Lines;
  kit: KitId;
  onField: number;
  /** The row that takes the cursor as it appears. */
  focusNumber?: number;
  rows: RowFocus;
  onEdit: (edit: Edit) => void;
}

/** One team's rows. They are all mounted, since a recycled text field loses the cursor. */
export function LineList({ lines, kit, onField, focusNumber, rows, onEdit }: LineListProps): ReactNode {
  const [openNumber, setOpenNumber] = useState<number>();
  const opened = lines.find((line) => line.number === openNumber);
  const change = (number: number, changes: Partial<SheetLine>): void =>
    onEdit((current) => changeLine(current, number, changes));
  const closeWith = (edit: Edit): void => {
    setOpenNumber(undefined);
    onEdit(edit);
  };
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" {...rows.listProps}>
        <View style={styles.content} {...rows.contentProps}>
          <Card style={styles.card}>
            {lines.map((line) => (
              <LineRow
                key={line.number}
                line={line}
                kit={kit}
                autoFocus={line.number === focusNumber}
                rows={rows}
                onChange={change}
                onNumber={setOpenNumber}
              />
            ))}
          </Card>
        </View>
      </ScrollView>
      {opened && (
        <NumberSheet
          lines={lines}
          line={opened}
          onChange={(number) => closeWith((current) => changeLine(current, opened.number, { number }))}
          onSwap={(other) => closeWith((current) => swapPlayers(current, opened, other))}
          onRemove={() => closeWith((current) => removeLine(current, opened.number, onField))}
          onClose={() => setOpenNumber(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  card: { gap: 6, padding: SPACE.sm },
});
