import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Stack } from './layout';
import { Rosette } from './Rosette';
import { Heading, Text } from './Text';
import { RADIUS, SPACE, type Tone, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  body: string;
}

/** A verdict, stamped on the page. */
export function Seal({ tone, icon, title, body }: Props) {
  const colors = useColors();
  useAnnouncement(`${title}. ${body}`);
  return (
    <Stack
      gap="xs"
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.seal, { backgroundColor: colors[`${tone}Wash`], borderColor: colors[tone] }]}
    >
      <Rosette size={88} color={colors[tone]} petals={12} strands={4} inner={33}>
        <Icon name={icon} color={tone} size={36} />
      </Rosette>
      <Heading variant="display" color={tone} isCentered>
        {title}
      </Heading>
      <Text isCentered>{body}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  seal: { alignItems: 'center', padding: SPACE.l, borderRadius: RADIUS, borderWidth: 1 },
});
