import { Keyboard, type TextInputProps } from 'react-native';
import type { Reason } from '../../core/problem';
import { Button, type ButtonProps } from '../../ui/Button';
import { ProblemCallout } from '../../ui/Callout';
import { Field } from '../../ui/Field';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useStores } from '../shell/stores';

interface Props extends TextInputProps {
  label: string;
  problem?: Reason;
  hasError?: boolean;
  onChangeText: (text: string) => void;
}

export function PasteButton({
  onPaste,
  ...button
}: Pick<ButtonProps, 'kind' | 'label'> & { onPaste: (text: string) => void }) {
  const { readClipboard } = useStores();
  async function paste() {
    const text = await readClipboard();
    Keyboard.dismiss();
    if (text) onPaste(text);
  }
  return <Button {...button} icon="paste" onPress={paste} />;
}

export function PasteField({ label, problem, ...input }: Props) {
  return (
    <Stack gap="s">
      <Row wraps style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{label}</Text>
        <PasteButton kind="quiet" label="الصق" onPaste={input.onChangeText} />
      </Row>
      <Field
        isCode
        multiline
        submitBehavior="blurAndSubmit"
        label={label}
        hasError={problem !== undefined}
        {...input}
      />
      <ProblemCallout reason={problem} />
    </Stack>
  );
}
