import { Children, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { whenPressed } from './Button';
import { Icon, type IconName } from './Icon';
import { Fill, Row, Stack } from './layout';
import { Heading, Text } from './Text';
import { RADIUS, SPACE, TOUCH, useColors } from './theme';

interface PageProps {
  title?: string;
  /** Rules between the children, which then bring their own margins. */
  isRuled?: boolean;
  children: ReactNode;
}

/** A white page on the ground. */
export function Page({ title, isRuled, children }: PageProps) {
  const colors = useColors();
  const ruled = (row: ReactNode, index: number) => (
    <View key={index} style={index > 0 && { borderTopWidth: 1, borderColor: colors.rule }}>
      {row}
    </View>
  );
  return (
    <Stack gap="xs">
      {title !== undefined && <Heading>{title}</Heading>}
      <View
        style={[styles.page, !isRuled && styles.padded, { backgroundColor: colors.page, borderColor: colors.rule }]}
      >
        {isRuled ? Children.toArray(children).map(ruled) : children}
      </View>
    </Stack>
  );
}

export function Fact({ label, children }: { label: string; children: string }) {
  return (
    <Row accessible wraps style={[styles.row, styles.fact]}>
      <Text variant="small" color="faint">
        {label}
      </Text>
      <Text>{children}</Text>
    </Row>
  );
}

interface LinkRowProps {
  title: string;
  detail?: string;
  /** What a screen reader says, where the title and detail are not all. */
  label?: string;
  icon?: IconName;
  mark?: ReactNode;
  children?: ReactNode;
  onPress: () => unknown;
}

export function LinkRow({ title, detail, label, icon, mark, children, onPress }: LinkRowProps) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label ?? [title, detail].filter(Boolean).join('، ')}
      onPress={() => onPress()}
      style={({ pressed }) => whenPressed(pressed)}
    >
      <Row style={[styles.row, styles.link]}>
        {mark}
        {icon && (
          <View style={[styles.disc, { backgroundColor: colors.actionWash }]}>
            <Icon name={icon} color="action" />
          </View>
        )}
        <Fill>
          <Text variant="strong">{title}</Text>
          {detail !== undefined && (
            <Text variant="small" color="faint">
              {detail}
            </Text>
          )}
          {children}
        </Fill>
        <Icon name="onward" color="faint" size={20} />
      </Row>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  page: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  padded: { padding: SPACE.l, gap: SPACE.m },
  row: { minHeight: TOUCH, paddingHorizontal: SPACE.l },
  fact: { justifyContent: 'space-between', paddingVertical: SPACE.s, rowGap: 0, alignContent: 'center' },
  link: { paddingVertical: SPACE.m },
  disc: { width: 44, height: 44, borderRadius: 22, alignItems: 'center', justifyContent: 'center' },
});
