import { StyleSheet, View } from 'react-native';
import { number } from './arabic/numbers';
import { Row } from './layout';
import { Text } from './Text';
import { SPACE, useColors } from './theme';

const STEPS = { image: 'الصورة', inspection: 'الفحص', fingerprint: 'البصمة', extraction: 'الاستخراج' };

export type StepName = keyof typeof STEPS;

/** Where the user is in the job. It shows a place, and claims no step as passed. */
export function Steps({ current }: { current: StepName }) {
  const colors = useColors();
  const labels = Object.values(STEPS);
  const position = labels.indexOf(STEPS[current]);
  return (
    <Row
      accessible
      role="img"
      aria-label={`الخطوة ${number(position + 1)} من ${number(labels.length)}: ${STEPS[current]}`}
      gap="xs"
      style={styles.steps}
    >
      {labels.map((label, index) => (
        <View key={label} style={[styles.step, index === position && styles.current]}>
          <View style={[styles.line, { backgroundColor: colors.foil, opacity: index <= position ? 1 : 0.25 }]} />
          <Text
            variant={index === position ? 'label' : 'small'}
            color={index === position ? 'foil' : 'onCover'}
            numberOfLines={1}
            isCentered
          >
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  step: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
  current: { flexShrink: 0 },
  line: { height: 3, borderRadius: 2 },
});
