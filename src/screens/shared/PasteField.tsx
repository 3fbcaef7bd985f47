import { Keyboard, type TextInputProps } from 'react-native';
import type { Reason } from '../../core/problem';
import { Button } from '../../ui/Button';
import { ProblemCallout } from '../../ui/Callout';
import { Field } from '../../ui/Field';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useStores } from '../shell/stores';

interface Props extends TextInputProps {
  label: string;
  problem?: Reason;
  onChangeText: (text: string) => void;
}

export function PasteField({ label, problem, ...input }: Props) {
  const { readClipboard } = useStores();
  async function paste() {
    const text = await readClipboard();
    Keyboard.dismiss();
    if (text) input.onChangeText(text);
  }
  return (
    <Stack gap="s">
      <Row wraps style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{label}</Text>
        <Button kind="quiet" icon="paste" label="الصق" onPress={paste} />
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
