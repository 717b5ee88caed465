import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { goToStep, openCameraSettings, ReaderHost, scanFrom, useSheetImport } from '@/store/sheet-import';

import { PageDrawing } from './page-drawing';
import { ProblemNote } from './problem-note';
import type { StepProps } from './step';

export function PhotoAdvice(): ReactNode {
  const styles = useStyles();
  const { cameraDenied, problem } = useSheetImport();
  if (problem) return <ProblemNote {...problem} />;
  if (cameraDenied) {
    return (
      <ProblemNote
        testID="camera-denied"
        icon="camera-outline"
        title="Camera access is denied"
        advice="Ruckside needs permission to photograph a team sheet. Allow it in your settings, or use a photo that you already have."
      />
    );
  }
  return (
    <Column gap={SPACE.md} style={styles.centred}>
      <PageDrawing />
      <Txt variant="prose" tone="slate" align="center">
        Point the camera at a printed sheet, of one team or both. It is read on this device and sent nowhere.
      </Txt>
    </Column>
  );
}

export function PhotoButtons({ target }: StepProps): ReactNode {
  const denied = useSheetImport((state) => state.cameraDenied);
  return (
    <>
      {denied && openCameraSettings && (
        <Button preset="quiet" icon="settings-outline" label="Open settings" onPress={openCameraSettings} />
      )}
      <Button
        testID="scan-camera"
        preset={denied ? 'quiet' : 'primary'}
        icon="camera-outline"
        label={denied ? 'Try again' : 'Take a photo'}
        onPress={() => void scanFrom('camera', target)}
      />
      <Button
        testID="scan-gallery"
        preset={denied ? 'primary' : 'quiet'}
        icon="images-outline"
        label="Pick from gallery"
        onPress={() => void scanFrom('gallery', target)}
      />
    </>
  );
}

export function ReadingProgress(): ReactNode {
  const styles = useStyles();
  const percent = useSheetImport(({ progress }) => 5 * Math.round(progress * 20));
  return (
    <Column gap={SPACE.md} style={styles.centred}>
      <PageDrawing read={percent / 100} />
      <Txt variant="prose" tone="slate">
        {percent < 25 ? 'Straightening the page…' : 'Reading the names…'}
      </Txt>
      <View
        accessible
        testID="scan-progress"
        role="progressbar"
        aria-label="Reading the sheet"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${Math.max(4, percent)}%` }]} />
      </View>
      <ReaderHost />
    </Column>
  );
}

export function CancelReading(): ReactNode {
  return <Button testID="scan-cancel" preset="quiet" label="Cancel" onPress={() => goToStep('photo')} />;
}

const useStyles = themedStyles((colors) => ({
  centred: { alignItems: 'center', padding: SPACE.md },
  track: { alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.tile },
  bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
}));
