import { Pressable, StyleSheet, View } from 'react-native';
import { whenPressed } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { SPACE, TOUCH, useColors } from './theme';

interface Props {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.row, whenPressed(pressed)]}
    >
      <View
        style={[styles.box, { borderColor: colors.action, backgroundColor: isChecked ? colors.action : colors.page }]}
      >
        {isChecked && <Icon name="check" color="onAction" size={18} />}
      </View>
      <Text variant="strong">{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  box: { width: 26, height: 26, borderWidth: 2, borderRadius: 4, alignItems: 'center', justifyContent: 'center' },
});
