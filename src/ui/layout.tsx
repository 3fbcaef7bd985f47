import { View, type ViewProps } from 'react-native';
import { SPACE } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
}

export function Stack({ gap = 'm', style, ...props }: Props) {
  return <View {...props} style={[{ gap: SPACE[gap] }, style]} />;
}

export function Row({ gap = 'm', wraps, style, ...props }: Props & { wraps?: boolean }) {
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center', columnGap: SPACE[gap] },
        wraps && { flexWrap: 'wrap', rowGap: SPACE.xs },
        style,
      ]}
    />
  );
}

/** Takes the room that is left in a row. */
export function Fill({ style, ...props }: ViewProps) {
  return <View {...props} style={[{ flex: 1 }, style]} />;
}
