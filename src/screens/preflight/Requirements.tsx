import { observer } from 'mobx-react-lite';
import type { ProblemCode } from '../../core/problem';
import { size } from '../../ui/arabic/numbers';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { open } from '../shell/navigation';
import type { PreflightProps } from './ImageChecks';

const STATES = { good: 'متحقق', bad: 'غير متحقق', caution: 'غير معروف', pending: 'لم يُفحص بعد' };

function Requirement({ state, text }: { state: keyof typeof STATES; text: string }) {
  return (
    <Row accessible role="listitem" aria-label={`${text}: ${STATES[state]}`}>
      <Icon name={state} color={state === 'pending' ? 'faint' : state} />
      <Text>{text}</Text>
    </Row>
  );
}

export const Requirements = observer(function Requirements({ preflight }: PreflightProps) {
  const { check, planned, imageBlockers } = preflight;
  const codes = [...imageBlockers, ...(check?.blockers ?? [])].map((reason) => reason.code);
  const stateOf = (isChecked: unknown, isUnknown: unknown, ...failures: ProblemCode[]) => {
    if (failures.some((code) => codes.includes(code))) return 'bad';
    return !isChecked ? 'pending' : isUnknown ? 'caution' : 'good';
  };
  const neededBytes = check?.neededBytes ?? planned?.plan.totalBytes;
  return (
    <Page title="المتطلبات">
      <Stack role="list" gap="s">
        <Requirement
          text={check?.mayBeDrive === false ? 'مجلد على الجهاز، فلا يلزم FAT32' : 'فلاشة مهيّأة بنظام FAT32'}
          state={stateOf(
            check,
            check?.needsConfirmation,
            'destination-not-fat32',
            'destination-not-root',
            'destination-read-only',
          )}
        />
        <Requirement text="وجهة خالية من ملفاتك" state={stateOf(check, false, 'destination-not-empty')} />
        <Requirement
          text={neededBytes === undefined ? 'مساحة كافية' : `مساحة لا تقل عن ${size(neededBytes)}`}
          state={stateOf(check, check?.facts.freeBytes === undefined, 'destination-too-small')}
        />
        <Requirement
          text="ملفات يقبل FAT32 أحجامها وأسماءها"
          state={stateOf(planned, false, 'large-wim', 'file-too-large', 'name-not-allowed', 'name-collision')}
        />
      </Stack>

      <Button icon="guide" label="كيف أجهّز الفلاشة؟" onPress={() => open('/guide')} />
    </Page>
  );
});
