import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { FONTS, MAX_FONT_SCALE, RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles, useColors } from '@/hooks/use-theme';
import { openListFile, readPasted, typeList, useSheetImport } from '@/store/sheet-import';

import { ProblemNote } from './problem-note';
import type { StepProps } from './step';

export function PasteBox(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { pasted, problem } = useSheetImport();
  return (
    <>
      {problem ? (
        <ProblemNote {...problem} />
      ) : (
        <Txt variant="prose" tone="slate">
          Paste a whole message or spreadsheet cells. Only the numbers and names are kept.
        </Txt>
      )}
      <TextInput
        multiline
        autoFocus
        testID="paste-text"
        aria-label="List of numbers and names"
        placeholder={'1 Gwilym Meyer\n2 Kabir Pillay\n…'}
        placeholderTextColor={colors.soft}
        autoCapitalize="words"
        autoCorrect={false}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={pasted}
        onChangeText={typeList}
        style={styles.box}
      />
    </>
  );
}

export function PasteButtons({ target }: StepProps): ReactNode {
  return (
    <Row>
      <Button
        testID="open-list"
        preset="quiet"
        icon="document-text-outline"
        label="Open file"
        onPress={() => void openListFile(target)}
      />
      <Button grow testID="confirm" label="Read list" onPress={() => void readPasted(target)} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    height: 180,
    padding: SPACE.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.page,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.ink,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
