import { View } from 'react-native';
import { Icon } from './Icon';
import { Rosette } from './Rosette';
import { Text } from './Text';

/** The app's own marks: two letters, a colour and a count of petals. None is a vendor's logo. */
const MARKS: Partial<Record<string, [letters: string, color: string, petals: number]>> = {
  windows: ['W', '#14549C', 4],
  'windows-11': ['11', '#14549C', 4],
  'windows-10': ['10', '#0F6A86', 8],
  'windows-server-2025': ['WS', '#2E3C6B', 12],
  kali: ['Ka', '#26303F', 7],
  ubuntu: ['Ub', '#A63C10', 6],
  debian: ['De', '#9B1239', 9],
  'linux-mint': ['Mi', '#37691C', 5],
  fedora: ['Fe', '#27497C', 10],
  arch: ['Ar', '#0E6491', 3],
  'opensuse-tumbleweed': ['SU', '#42660B', 11],
  manjaro: ['Ma', '#0B6B53', 4],
  'pop-os': ['Po', '#16656E', 9],
  zorin: ['Zo', '#1B57B5', 6],
  almalinux: ['Al', '#7D4A00', 5],
  rocky: ['Ro', '#0A6444', 8],
  alpine: ['Ap', '#174B66', 12],
  freebsd: ['FB', '#962018', 10],
  'proxmox-ve': ['Px', '#94460A', 7],
  tails: ['Ta', '#54337D', 11],
  systemrescue: ['SR', '#7B2467', 8],
};

export function SystemMark({ id = '', size = 52 }: { id?: string; size?: number }) {
  const [letters, color, petals] = MARKS[id] ?? [undefined, '#535868', 10];
  return (
    <View style={{ backgroundColor: color, borderRadius: size / 2, padding: 2 }}>
      <Rosette size={size - 4} color="#FFFFFF99" petals={petals} strands={2} inner={35}>
        {letters === undefined ? (
          <Icon name="image" color="onCover" />
        ) : (
          <Text variant="label" color="onCover" allowFontScaling={false}>
            {letters}
          </Text>
        )}
      </Rosette>
    </View>
  );
}
