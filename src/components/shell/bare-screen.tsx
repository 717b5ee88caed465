import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/ui/mark';
import { Column } from '@/components/ui/stack';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

import { pageStyles } from './screen';
import { TopBar } from './top-bar';

/** A page that needs no navigator and shows nothing of a match, for when the usual ones cannot be shown. */
export function BareScreen({ buttons, children }: { buttons: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
      <View style={[styles.top, { paddingTop: insets.top }]}>
        <TopBar
          title={
            <View accessible role="heading" aria-level={1} aria-label="Ruckside">
              <Wordmark />
            </View>
          }
        />
      </View>
      <ScrollView contentContainerStyle={[pageStyles.column, pageStyles.content]}>{children}</ScrollView>
      <Column style={[pageStyles.column, styles.buttons]}>{buttons}</Column>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: { backgroundColor: colors.card },
  buttons: { paddingHorizontal: SPACE.md },
}));
