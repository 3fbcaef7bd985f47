import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Reason } from '../core/problem';
import { describeProblem } from './arabic/problems';
import { Icon } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { RADIUS, SPACE, type Tone, useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  tone: Tone;
  title: string;
  body?: string;
  children?: ReactNode;
}

export function Callout({ tone, title, body, children }: Props) {
  const colors = useColors();
  useAnnouncement(tone === 'bad' ? title : undefined);
  return (
    <Stack
      gap="s"
      role={tone === 'bad' ? 'alert' : 'status'}
      style={[styles.callout, { backgroundColor: colors[`${tone}Wash`] }]}
    >
      <Row gap="s">
        <Icon name={tone} color={tone} />
        <Text variant="strong" color={tone}>
          {title}
        </Text>
      </Row>
      {body !== undefined && <Text>{body}</Text>}
      {children}
    </Stack>
  );
}

export function ProblemCallout({
  reason,
  tone = 'bad',
  children,
}: { reason: Reason | undefined } & Partial<Pick<Props, 'tone' | 'children'>>) {
  return (
    reason && (
      <Callout tone={tone} {...describeProblem(reason)}>
        {children}
      </Callout>
    )
  );
}

export function Badge({ tone, label }: { tone: Tone; label: string }) {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Wash`] }]}>
      <Icon name={tone} color={tone} size={14} />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, borderRadius: RADIUS },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS,
  },
});
