import { type ComponentRef, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Stack } from '../../ui/layout';
import { MAX_WIDTH, SPACE, useColors, useIsWide } from '../../ui/theme';
import { Cover, type CoverProps } from './Cover';

interface FrameProps extends CoverProps {
  /** The screen's main action, pinned under the thumb. */
  action?: ReactNode;
  children: ReactNode;
}

/** Draws its content just after what surrounds it, in slices, so that opening a screen never holds the thread. */
function Deferred({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

/** The cover and the main action, around content that scrolls by itself. */
export function Frame({ action, children, ...cover }: FrameProps) {
  const colors = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.ground }]}>
      <Cover {...cover} />
      <SafeAreaView role="main" edges={action ? ['left', 'right'] : ['left', 'right', 'bottom']} style={styles.fill}>
        <View style={[styles.fill, styles.bounded]}>
          <Deferred>{children}</Deferred>
        </View>
        {action && (
          <SafeAreaView
            edges={['bottom']}
            style={[styles.footer, { backgroundColor: colors.page, borderColor: colors.rule }]}
          >
            <View style={styles.action}>{action}</View>
          </SafeAreaView>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends FrameProps {
  /** Follows the content on a phone, and stands beside it on a tablet. */
  aside?: ReactNode;
  /** When this changes to a new result, the screen goes back to its top, where results appear. */
  resultKey?: string;
}

export function Screen({ aside, resultKey, children, ...frame }: ScreenProps) {
  const hasColumns = useIsWide() && Boolean(aside);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => {
    if (resultKey) scroller.current?.scrollTo({ y: 0 });
  }, [resultKey]);
  return (
    <Frame {...frame}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, hasColumns ? styles.columns : styles.column]}
      >
        <Stack gap="l" style={hasColumns && styles.fill}>
          {children}
        </Stack>
        {aside && (
          <Stack gap="l" style={hasColumns && styles.fill}>
            {aside}
          </Stack>
        )}
      </ScrollView>
    </Frame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bounded: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  content: { padding: SPACE.l, paddingBottom: SPACE.xxl, gap: SPACE.l },
  column: { width: '100%', maxWidth: 680, alignSelf: 'center' },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xl, paddingTop: SPACE.xl },
  footer: { borderTopWidth: 1 },
  action: {
    gap: SPACE.s,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
  },
});
