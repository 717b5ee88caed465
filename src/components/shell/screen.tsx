import { useIsFocused, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExpiryBar } from '@/components/timers/expiry-bar';
import { IconButton } from '@/components/ui/button';
import { layout, Row } from '@/components/ui/stack';
import { COLUMN_WIDTH, SPACE } from '@/constants/tokens';
import { goBack } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/use-theme';
import { useNotice } from '@/store/notices';

import { NoticeBar } from './notice-bar';
import { TopBar } from './top-bar';
import { WhileShown } from './while-shown';

/** For a screen that brings its own list: `column` centres on a tablet, and `content` adds the margins. */
export const pageStyles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH },
  content: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md },
});

interface FrameProps {
  title: ReactNode;
  /** Where Back leads when there is no history; `false` for no Back button. */
  back?: Href | false;
  /** In place of going back, for a screen that asks first. */
  onBack?: () => void;
  left?: ReactNode;
  right?: ReactNode;
  children: ReactNode;
}

/** The top bar and the page under it, clear of the status bar and the keyboard. */
export function Frame({ title, back = '/', onBack, left, right, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const leading = (
    <>
      {back !== false && (
        <IconButton
          testID="back"
          label="Back"
          icon="chevron-back"
          size={24}
          onPress={onBack ?? (() => goBack(back))}
        />
      )}
      {left}
    </>
  );
  return (
    <WhileShown>
      <KeyboardAvoidingView
        behavior="padding"
        role="main"
        style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
      >
        <View style={[styles.top, { paddingTop: insets.top }]}>
          <TopBar title={title} left={leading} right={right} />
        </View>
        {children}
      </KeyboardAvoidingView>
    </WhileShown>
  );
}

/** Notices and expired timers take room of their own above the footer, so they cover nothing. */
function Alerts(): ReactNode {
  const styles = useStyles();
  const notice = useNotice((state) => state.notice);
  if (!useIsFocused()) return null;
  return (
    <>
      <ExpiryBar style={styles.below} />
      {notice && <NoticeBar notice={notice} style={styles.below} />}
    </>
  );
}

interface ScreenProps extends FrameProps {
  /** Runs edge to edge above the content, and scrolls with it. */
  header?: ReactNode;
  /** The main buttons, in a row under the thumb. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself. */
  scroll?: boolean;
}

export function Screen({ header, footer, scroll = true, children, ...frame }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Frame {...frame}>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
          {header}
          <View style={[pageStyles.column, pageStyles.content]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[layout.grow, pageStyles.column]}>{children}</View>
      )}
      <View style={[pageStyles.column, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
        <Alerts />
        {footer ? <Row style={styles.below}>{footer}</Row> : null}
      </View>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  top: { backgroundColor: colors.card },
  scrolled: { flexGrow: 1 },
  below: { marginTop: SPACE.sm, marginHorizontal: SPACE.md },
}));
