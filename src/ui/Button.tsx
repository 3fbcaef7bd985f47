import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, RADIUS, SPACE, TOUCH, useColors } from './theme';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  /** One `main` on a screen. */
  kind?: 'main' | 'plain' | 'quiet' | 'danger';
  isDisabled?: boolean;
  isBusy?: boolean;
}

const INK = { main: 'onAction', plain: 'action', quiet: 'action', danger: 'bad' } as const;

export const whenPressed = (isPressed: boolean) => isPressed && { opacity: 0.6 };

export function Button({ label, onPress, icon, kind = 'plain', isDisabled = false, isBusy = false }: ButtonProps) {
  const colors = useColors();
  const isOff = isDisabled || isBusy;
  const ink = isOff ? 'faint' : INK[kind];
  const accent = isOff ? colors.rule : colors[kind === 'danger' ? 'bad' : 'action'];
  const look = {
    backgroundColor: kind === 'main' ? accent : 'transparent',
    borderColor: kind === 'quiet' ? 'transparent' : accent,
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isOff}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, look, whenPressed(pressed)]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.faint} />
      ) : (
        icon && <Icon name={icon} color={ink} size={20} />
      )}
      <Text variant="strong" color={ink} isCentered>
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({ label, icon, color, onPress }: ButtonProps & { icon: IconName; color: ColorName }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, whenPressed(pressed)]}
    >
      <Icon name={icon} color={color} size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  iconButton: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
