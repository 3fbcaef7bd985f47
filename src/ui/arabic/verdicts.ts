import type { UncheckedCause } from '../../core/fingerprint/signature';
import type { FingerprintSource, Verdict } from '../../core/fingerprint/verdict';
import type { Tone } from '../theme';

export const MATCHED_WITH: Record<FingerprintSource, string> = {
  signed: 'الصورة سليمة وأصلية: بصمتها في قائمة وقّعها الناشر.',
  unchecked: 'الصورة سليمة: بصمتها في قائمة الناشر، دون تحقق من توقيع.',
  bundled: 'الصورة سليمة: تطابق بصمة الناشر المحفوظة داخل التطبيق، دون تحقق من توقيع.',
  pasted: 'الصورة تطابق البصمة التي لصقتها.',
};

export const UNCHECKED_BECAUSE: Record<UncheckedCause, string> = {
  'none-published': 'لا يعرف التطبيق لهذه القائمة توقيعًا منشورًا.',
  'signs-image': 'هذا الناشر يوقّع الصورة نفسها، لا القائمة.',
  'signature-unavailable': 'تعذّر الحصول على التوقيع.',
  'kind-unsupported': 'التوقيع من نوع لا يقرؤه التطبيق.',
  'key-unavailable': 'تعذّر الحصول على مفتاح الناشر.',
  'key-not-pinned': 'المفتاح غير الذي يعرفه التطبيق لهذا الناشر.',
};

export const VERDICT_BADGES: Record<Verdict['result'], { tone: Tone; label: string }> = {
  match: { tone: 'good', label: 'البصمة مطابقة' },
  mismatch: { tone: 'bad', label: 'البصمة غير مطابقة' },
  'bad-signature': { tone: 'bad', label: 'التوقيع غير صحيح' },
  'awaiting-hash': { tone: 'info', label: 'لم تُحسب البصمة بعد' },
  'file-not-listed': { tone: 'caution', label: 'لم تُقارن البصمة' },
  'not-compared': { tone: 'caution', label: 'لم تُقارن البصمة' },
};
