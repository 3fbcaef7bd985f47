import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { duration, percent, size } from './arabic/numbers';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

interface Amount {
  label: string;
  doneBytes: number;
  totalBytes?: number;
}

const fractionOf = ({ doneBytes, totalBytes }: Amount) =>
  totalBytes ? Math.min(1, doneBytes / totalBytes) : undefined;

export const amountText = (doneBytes: number, totalBytes?: number) =>
  totalBytes ? `${size(doneBytes)} من ${size(totalBytes)}` : size(doneBytes);

export function ProgressBar(amount: Amount) {
  const colors = useColors();
  const fraction = fractionOf(amount);
  return (
    <View
      role="progressbar"
      aria-label={amount.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction && Math.floor(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.rule }]}
    >
      <View style={{ flex: fraction ?? 0, backgroundColor: colors.action }} />
    </View>
  );
}

export function Progress({
  bytesPerSecond,
  secondsLeft,
  ...amount
}: Amount & { bytesPerSecond?: number; secondsLeft?: number }) {
  const fraction = fractionOf(amount);
  return (
    <Stack gap="xs">
      <Row wraps style={styles.apart}>
        <Text variant="strong">{amount.label}</Text>
        {fraction !== undefined && (
          <Text variant="display" color="action">
            {percent(fraction)}
          </Text>
        )}
      </Row>
      <ProgressBar {...amount} />
      <Text>{amountText(amount.doneBytes, amount.totalBytes)}</Text>
      <Row wraps style={styles.apart}>
        <Text variant="small" color="faint">
          السرعة: {bytesPerSecond === undefined ? '—' : `${size(bytesPerSecond)}/ث`}
        </Text>
        <Text variant="small" color="faint">
          المتبقي: {secondsLeft === undefined ? '—' : duration(secondsLeft)}
        </Text>
      </Row>
    </Stack>
  );
}

export function Waiting({ label }: { label: string }) {
  const colors = useColors();
  return (
    <Row role="status">
      <ActivityIndicator aria-hidden color={colors.action} />
      <Text color="faint">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: 4, overflow: 'hidden', marginVertical: SPACE.xs },
  apart: { justifyContent: 'space-between' },
});
