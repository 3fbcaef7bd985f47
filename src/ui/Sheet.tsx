import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from './Text';
import { RADIUS, SPACE, useColors, useIsWide } from './theme';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A question or a short wait over the screen: near the thumb on a phone, in the middle of a tablet. */
export function Sheet({ title, onClose, children }: Props) {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const place = {
    justifyContent: useIsWide() ? 'center' : 'flex-end',
    paddingTop: top + SPACE.l,
    paddingBottom: bottom + SPACE.l,
  } as const;
  return (
    <Modal transparent statusBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <View style={[styles.scrim, place, { backgroundColor: colors.scrim }]}>
        <ScrollView style={[styles.sheet, { backgroundColor: colors.page }]} contentContainerStyle={styles.content}>
          <Heading variant="title">{title}</Heading>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: SPACE.l },
  sheet: { flexGrow: 0, width: '100%', maxWidth: 480, borderRadius: RADIUS * 2 },
  content: { padding: SPACE.xl, gap: SPACE.m },
});
