import { BarlowCondensed_700Bold_Italic } from '@expo-google-fonts/barlow-condensed/700Bold_Italic';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack, useGlobalSearchParams, type ErrorBoundaryProps } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { preloadLater } from '@/components/later/later';
import { ResumeScan } from '@/components/scan/resume-scan';
import { AppTheme } from '@/components/shell/app-theme';
import { CrashScreen } from '@/components/shell/crash-screen';
import { MatchWatch } from '@/components/shell/match-watch';
import { OtherTabScreen } from '@/components/shell/other-tab-screen';
import { useClockWatch } from '@/hooks/use-clock-watch';
import { finishLaunch, launch, useLaunch } from '@/store/launch';

void preventAutoHideAsync();

const FONT_FILES = {
  BarlowCondensed_700Bold_Italic,
  WorkSans_400Regular,
  WorkSans_500Medium,
  WorkSans_600SemiBold,
  ...Ionicons.font,
};

export function ErrorBoundary(props: ErrorBoundaryProps): ReactNode {
  return (
    <AppTheme>
      <CrashScreen whole {...props} />
    </AppTheme>
  );
}

function Screens(): ReactNode {
  useClockWatch();
  useEffect(() => void finishLaunch().then(preloadLater), []);
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        unstable_screenErrorBoundary={CrashScreen}
      />
      <MatchWatch />
      <ResumeScan />
    </>
  );
}

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const { id } = useGlobalSearchParams<{ id?: string }>();
  const { phase } = useLaunch();
  const shown = phase !== 'cold' && phase !== 'reading' && (fontsLoaded || !!fontError);
  useEffect(() => void launch(id), [id]);
  useEffect(() => {
    if (shown) hide();
  }, [shown]);
  if (!shown) return null;
  return <AppTheme>{phase === 'ready' ? <Screens /> : <OtherTabScreen why={phase} />}</AppTheme>;
}
