import type { ExtractProfile } from '../../core/image/inspection';
import type { Tone } from '../theme';

export const NO_BOOT_GUARANTEE = 'نجاح الفحص أو الاستخراج أو تطابق البصمة لا يضمن الإقلاع على كل حاسوب.';

export const PROFILE_BADGES: Record<ExtractProfile, { tone: Tone; label: string }> = {
  windows: { tone: 'good', label: 'ملفات تثبيت Windows' },
  kali: { tone: 'good', label: 'صورة Kali المحددة' },
  none: { tone: 'info', label: 'تنزيل فقط' },
};

const FILES_ONLY = 'التطبيق ينسخ الملفات فقط، ولا يهيّئ الفلاشة ولا يمسحها.';

export const PROFILE_LIMITS: Record<ExtractProfile, string[]> = {
  windows: ['تقلع الفلاشة على حواسيب UEFI، لا على BIOS القديم.', FILES_ONLY, NO_BOOT_GUARANTEE],
  kali: ['تقلع الفلاشة على حواسيب UEFI x64 فقط.', 'يجب تعطيل Secure Boot في الحاسوب.', FILES_ONLY, NO_BOOT_GUARANTEE],
  none: [
    'التطبيق ينزّل هذه الصورة ويتحقق منها، ولا يكتبها على فلاشة.',
    'بعد التنزيل احفظها في الملفات أو شاركها، ثم اكتبها ببرنامج لكتابة الصور.',
  ],
};

export const bootSteps = (profile: ExtractProfile) => [
  'أخرج الفلاشة بأمان: في Android من إشعارها أو من إعدادات التخزين، وفي iPhone وiPad يكفي أن تفصلها.',
  'أوصلها بالحاسوب وهو مطفأ.',
  ...(profile === 'kali' ? ['عطّل Secure Boot من إعدادات الحاسوب. يلزم حاسوب UEFI x64.'] : []),
  'شغّله واضغط مرارًا مفتاح قائمة الإقلاع، وهو غالبًا F12 أو F9 أو Esc.',
  'اختر السطر الذي فيه UEFI واسم الفلاشة.',
];
