import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, TYPE, useColors } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', isCentered, style, ...props }: Props) {
  const colors = useColors();
  const own = { color: colors[color], writingDirection: 'rtl', flexShrink: 1, maxWidth: '100%' } as const;
  return <NativeText {...props} style={[TYPE[variant], own, isCentered && { textAlign: 'center' }, style]} />;
}

export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }) {
  return <Text role="heading" aria-level={level} variant="strong" {...props} />;
}
