import { BarlowCondensed_700Bold_Italic } from '@expo-google-fonts/barlow-condensed/700Bold_Italic';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_500Medium } from '@expo-google-fonts/work-sans/500Medium';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';

import { AppTheme } from '@/components/shell/app-theme';
import { MatchWatch } from '@/components/shell/match-watch';
import { launch } from '@/store/launch';

void preventAutoHideAsync();

const FONT_FILES = {
  BarlowCondensed_700Bold_Italic,
  WorkSans_400Regular,
  WorkSans_500Medium,
  WorkSans_600SemiBold,
  ...Ionicons.font,
};

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [launched, setLaunched] = useState(false);
  const ready = launched && (fontsLoaded || !!fontError);
  useEffect(() => {
    void launch().then(() => setLaunched(true));
  }, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  if (!ready) return null;
  return (
    <AppTheme>
      <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />
      <MatchWatch />
    </AppTheme>
  );
}
