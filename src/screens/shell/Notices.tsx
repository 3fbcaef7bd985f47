import { reaction } from 'mobx';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { Notice } from '../../stores/messages';
import { describeProblem } from '../../ui/arabic/problems';
import { Text } from '../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../ui/theme';
import { useStores } from './stores';

const NOTICES: Record<Exclude<Notice['kind'], 'problem'>, string> = {
  'download-complete': 'اكتمل التنزيل',
  'extraction-complete': 'انتهى نسخ الملفات',
  'download-cleared': 'حُذف آخر تنزيل',
  'copy-removed': 'حُذفت النسخة الناقصة',
  'copy-saved': 'حُفظت الصورة في الملفات',
  copied: 'نُسخت البصمة',
  'clipboard-empty': 'لم تنسخ نصًا بعد. انسخه ثم عُد والصقه',
  'left-screen': 'أبقِ التطبيق ظاهرًا حتى ينتهي عمله',
};
const SHOWN_MS = { least: 2500, perCharacter: 70 };

function show(notice: Notice): void {
  const text =
    notice.kind === 'problem' ? Object.values(describeProblem(notice.reason)).join('. ') : NOTICES[notice.kind];
  Toast.show({
    type: 'notice',
    text1: text,
    visibilityTime: Math.max(SHOWN_MS.least, text.length * SHOWN_MS.perCharacter),
  });
  AccessibilityInfo.announceForAccessibility(text);
}

function NoticeView({ text }: { text?: string }) {
  const colors = useColors();
  return (
    <View role="status" testID="notice" style={[styles.notice, { backgroundColor: colors.ink }]}>
      <Text color="page" isCentered>
        {text}
      </Text>
    </View>
  );
}

const config: ToastConfig = { notice: ({ text1, isVisible }) => isVisible && <NoticeView text={text1} /> };

export function Notices() {
  const { messages } = useStores();
  const { top } = useSafeAreaInsets();
  useEffect(
    () =>
      reaction(
        () => messages.notice,
        (notice) => notice && show(notice),
      ),
    [messages],
  );
  return <Toast type="notice" config={config} topOffset={top + SPACE.s} />;
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: 480,
    marginHorizontal: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
  },
});
