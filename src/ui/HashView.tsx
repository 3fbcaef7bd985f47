import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE, useColors } from './theme';

interface Props {
  label: string;
  sha256: string;
  /** Digits that differ from this one are marked. */
  other?: string;
}

const GROUP = 8;
/** Android takes a text's direction from its first letter, and a first group may have only digits. */
const LEFT_TO_RIGHT_MARK = '\u200e';

export function HashView({ label, sha256, other = sha256 }: Props) {
  const colors = useColors();
  const runs: { text: string; differs: boolean }[] = [];
  for (const [at, digit] of sha256.split('').entries()) {
    const differs = digit !== other[at];
    const last = runs.at(-1);
    const startsGroup = at > 0 && at % GROUP === 0;
    if (startsGroup) runs.push({ text: ' ', differs: false });
    if (!startsGroup && last?.differs === differs) last.text += digit;
    else runs.push({ text: digit, differs });
  }
  const marked = { color: colors.page, backgroundColor: colors.bad, textDecorationLine: 'underline' } as const;
  return (
    <View>
      <Text variant="small" color="faint">
        {label}
      </Text>
      <View style={[styles.frame, { backgroundColor: colors.ground }]}>
        <Text variant="mono" isCentered style={styles.digits}>
          {LEFT_TO_RIGHT_MARK}
          {runs.map(({ text, differs }, index) =>
            differs ? (
              <NativeText key={index} testID="differing-digits" style={marked}>
                {text}
              </NativeText>
            ) : (
              text
            ),
          )}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', padding: SPACE.s, borderRadius: RADIUS },
  digits: { writingDirection: 'ltr', width: 310 },
});
