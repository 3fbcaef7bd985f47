import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { rosettePath } from './guilloche';

type Props = Parameters<typeof rosettePath>[0] & { size: number; color: string; children?: ReactNode };

export function Rosette({ size, color, petals, strands, inner, children }: Props) {
  const path = useMemo(() => rosettePath({ petals, strands, inner }), [petals, strands, inner]);
  return (
    <View aria-hidden style={[styles.center, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Path d={path} fill="none" stroke={color} strokeWidth={80 / size} strokeLinejoin="round" />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
