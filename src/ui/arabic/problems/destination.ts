import { ltr } from '../bidi';
import { distinctSizes } from '../numbers';
import type { Wordings } from './wording';

const atFile = (path: string | undefined) => (path ? `توقف النسخ عند ${ltr(path)}. ` : '');

export const DESTINATION_PROBLEMS = {
  'destination-not-empty': ({ path }) => [
    'الوجهة غير فارغة',
    `فيها ${path ? ltr(path) : 'ملفات'}، والتطبيق لا يحذف ملفاتك. انقل ما فيها إلى مكان آخر، أو اختر وجهة فارغة.`,
  ],
  'destination-not-fat32': () => [
    'الفلاشة ليست بنظام FAT32',
    'أغلب الحواسيب لا تقلع من غيره. هيّئها بنظام FAT32 كما في الدليل، أو استخدم فلاشة أخرى.',
  ],
  'destination-not-root': () => [
    'اخترت مجلدًا داخل الفلاشة',
    'الحاسوب لا يبحث عن ملفات الإقلاع داخل المجلدات. اختر الفلاشة نفسها.',
  ],
  'destination-read-only': () => [
    'الوجهة للقراءة فقط',
    'إن كان في الفلاشة مفتاح حماية فافتحه وأعد توصيلها، أو اختر وجهة أخرى.',
  ],
  'destination-too-small': ({ expectedBytes, actualBytes }) => {
    const [needed, free] = distinctSizes(expectedBytes, actualBytes);
    return ['مساحة الوجهة لا تكفي', `يلزم ${needed}، والمتاح ${free}. اختر وجهة أكبر.`];
  },
  'destination-full': ({ path }) => ['امتلأت الوجهة', `${atFile(path)}استخدم وجهة أكبر.`],
  'destination-unavailable': () => ['الوجهة غير متاحة', 'فُصلت الفلاشة أو حُذف المجلد. أعد توصيلها، ثم اخترها من جديد.'],
  'destination-access-lost': () => ['انتهى إذن الوصول إلى الوجهة', 'اخترها من جديد لتسمح للتطبيق بالكتابة فيها.'],
  'name-refused': ({ path }) => [
    'رفضت الوجهة اسم ملف',
    `لم تقبل الفلاشة الاسم ${ltr(path)}. أعد تهيئتها بنظام FAT32، أو استخدم غيرها.`,
  ],
  'write-failed': ({ path }) => [
    'تعذّرت الكتابة في الوجهة',
    `${atFile(path)}ربما امتلأت الفلاشة أو ضعف اتصالها. أعد توصيلها وأكمل، وإن تكرر ذلك فاستخدم غيرها.`,
  ],
  'read-back-differs': ({ path }) => [
    'النسخة لا تطابق الصورة',
    `عند المراجعة اختلف ${ltr(path)} عمّا كُتب. قد تكون الفلاشة معطوبة أو سعتها زائفة، فاستخدم غيرها.`,
  ],
  interrupted: () => ['انقطع الاستخراج', 'أُغلق التطبيق قبل أن ينتهي. اختر الوجهة نفسها لتكمل من حيث توقف.'],
} satisfies Wordings;
