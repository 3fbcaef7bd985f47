import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { RADIUS, SPACE, TOUCH, TYPE, useColors } from './theme';

interface Props extends TextInputProps {
  label: string;
  /** For a link or a fingerprint: left to right, in the monospaced face. */
  isCode?: boolean;
  hasError?: boolean;
}

export function Field({ label, isCode, hasError, style, ...props }: Props) {
  const colors = useColors();
  const look = { color: colors.ink, backgroundColor: colors.page, borderColor: hasError ? colors.bad : colors.faint };
  return (
    <TextInput
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      placeholderTextColor={colors.faint}
      {...props}
      style={[styles.field, isCode ? styles.code : styles.words, look, style]}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH,
    borderWidth: 1,
    borderRadius: RADIUS,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
  },
  words: { ...TYPE.body, textAlign: 'right', writingDirection: 'rtl' },
  code: { ...TYPE.mono, height: 96, textAlign: 'left', textAlignVertical: 'top', writingDirection: 'ltr' },
});
