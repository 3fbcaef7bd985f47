import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ltr } from './arabic/bidi';
import { Icon } from './Icon';
import { Fill, Row } from './layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

/** FlashList lays out every item that it is given, so it is given more only as the reader gets near them. */
const PAGE_ITEMS = 1000;

export function LongList<Item>({
  items,
  render,
}: {
  items: readonly Item[];
  render: (item: Item, index: number) => ReactElement;
}) {
  const [count, setCount] = useState(PAGE_ITEMS);
  const shown = useMemo(() => items.slice(0, count), [items, count]);
  return (
    <FlashList
      tabIndex={0}
      data={shown}
      renderItem={({ item, index }) => render(item, index)}
      onEndReachedThreshold={4}
      onEndReached={() => setCount(Math.min(items.length, count + PAGE_ITEMS))}
    />
  );
}

export const ListLine = memo(function ListLine({
  code,
  detail,
  icon,
}: {
  code: string;
  detail: string;
  icon?: 'good' | 'pending';
}) {
  const colors = useColors();
  return (
    <Row accessible style={[styles.line, { backgroundColor: colors.page, borderColor: colors.rule }]}>
      {icon && <Icon name={icon} color={icon === 'good' ? 'good' : 'faint'} />}
      <Fill>
        <Text variant="mono">{ltr(code)}</Text>
        <Text variant="small" color="faint">
          {detail}
        </Text>
      </Fill>
    </Row>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, borderBottomWidth: 1 },
});
