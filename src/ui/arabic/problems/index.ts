import type { Reason } from '../../../core/problem';
import { DESTINATION_PROBLEMS } from './destination';
import { DOWNLOAD_PROBLEMS } from './download';
import { IMAGE_PROBLEMS } from './image';
import type { Wordings } from './wording';

/** A code without words fails the type check here. */
const PROBLEMS: Required<Wordings> = {
  ...IMAGE_PROBLEMS,
  ...DESTINATION_PROBLEMS,
  ...DOWNLOAD_PROBLEMS,
  busy: () => ['الاستخراج يستخدم هذه الصورة', 'انتظر حتى ينتهي، أو ألغِه أولًا.'],
  cancelled: () => ['أُلغيت العملية', 'يمكنك أن تبدأها من جديد.'],
  unexpected: () => ['حدث خطأ غير متوقع', 'أعد المحاولة. وإن تكرر فأغلق التطبيق وافتحه من جديد.'],
};

export function describeProblem(reason: Reason) {
  const [title, body] = PROBLEMS[reason.code](reason);
  return { title, body };
}
