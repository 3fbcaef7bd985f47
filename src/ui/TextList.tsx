import { StyleSheet } from 'react-native';
import { number } from './arabic/numbers';
import { Fill, Row, Stack } from './layout';
import { Text } from './Text';

export function TextList({ items, isNumbered }: { items: readonly string[]; isNumbered?: boolean }) {
  return (
    <Stack role="list" gap="s">
      {items.map((item, index) => (
        <Row key={item} role="listitem" style={styles.item}>
          <Text aria-hidden variant="strong" color="action" style={styles.marker}>
            {isNumbered ? number(index + 1) : '•'}
          </Text>
          <Fill>
            <Text>{item}</Text>
          </Fill>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, marker: { flexShrink: 0 } });
