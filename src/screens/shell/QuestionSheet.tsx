import { observer } from 'mobx-react-lite';
import type { Question } from '../../stores/messages';
import { ltr } from '../../ui/arabic/bidi';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useStores } from './stores';

const QUESTIONS: Record<Question['kind'], (subject: string) => [title: string, body: string, yes: string]> = {
  'replace-download': (name) => [
    'استبدال آخر تنزيل؟',
    `يحتفظ التطبيق بتنزيل واحد. سيُحذف ${name} بعد أن يكتمل التنزيل الجديد، لا قبله.`,
    'نزّل واستبدل',
  ],
  'abandon-download': (name) => [
    'ترك التنزيل الحالي؟',
    `لم يكتمل تنزيل ${name}، وسيُحذف ما نُزّل منه.`,
    'اتركه وابدأ الجديد',
  ],
  'cancel-download': (name) => ['إلغاء التنزيل؟', `سيُحذف ما نُزّل من ${name}.`, 'ألغِ واحذف'],
  'clear-download': (name) => ['حذف آخر تنزيل؟', `سيُحذف ${name} من الهاتف.`, 'احذف'],
  'use-mirror': (host) => [
    'التنزيل من خادم بديل؟',
    `رابط الناشر لم يعد يعمل. قد تكون الصورة على ${host}، وهو ليس موقع الناشر.`,
    'جرّب الخادم البديل',
  ],
  'start-other-file': (name) => [
    'البدء من الصفر؟',
    `لم يثبت أن ${name} على الرابط الجديد هو الملف نفسه، فسيُحذف ما نُزّل.`,
    'ابدأ من الصفر',
  ],
  'remove-partial-copy': (name) => [
    'حذف النسخة الناقصة؟',
    `ستُحذف من ${name} الملفات التي كتبها التطبيق وحدها.`,
    'احذف',
  ],
};

export const QuestionSheet = observer(function QuestionSheet() {
  const { messages } = useStores();
  const { question } = messages;
  if (!question) return null;
  const [title, body, yes] = QUESTIONS[question.kind](ltr(question.subject));
  return (
    <Sheet title={title} onClose={() => messages.answer(false)}>
      <Text>{body}</Text>
      <Button kind="main" label={yes} onPress={() => messages.answer(true)} />
      <Button label="تراجع" onPress={() => messages.answer(false)} />
    </Sheet>
  );
});
