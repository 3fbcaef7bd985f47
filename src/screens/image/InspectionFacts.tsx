import type { Inspection } from '../../core/image/inspection';
import { listOf, ltr } from '../../ui/arabic/bidi';
import { Callout } from '../../ui/Callout';
import { Fact, Page } from '../../ui/Page';

const FORMATS = { iso: 'ISO', img: 'IMG', unknown: 'غير معروفة' };
const FILE_SYSTEMS = { iso9660: 'ISO 9660', joliet: 'Joliet', udf: 'UDF', fat: 'FAT', unknown: 'غير معروف' };
const FAMILIES = { windows: 'Windows', kali: 'Kali Linux', other: 'نظام آخر' };

export function InspectionFacts({ inspection }: { inspection: Inspection }) {
  const { format, fileSystem, osFamily, volumeLabel, release, windows, efiLoaders, hasEfiBoot, obstacle } = inspection;
  const wasRead = !obstacle || ['other-system', 'other-kali-image', 'raw-disk-image'].includes(obstacle.code);
  const facts = {
    النظام: wasRead ? FAMILIES[osFamily] : 'غير معروف',
    الإصدار: release && ltr(release),
    الإصدارات: windows?.editions.map((name) => ltr(name)).join('\n'),
    'رقم البناء': listOf(windows?.builds ?? []),
    المعمارية: listOf(windows?.architectures ?? []),
    اللغة: listOf(windows?.languages ?? []),
    'ملفات إقلاع UEFI': hasEfiBoot ? `موجودة: ${listOf(efiLoaders)}` : wasRead ? 'غير موجودة' : 'غير معروفة',
    الصيغة: FORMATS[format],
    'نظام الملفات': FILE_SYSTEMS[fileSystem],
    'اسم القرص': volumeLabel && ltr(volumeLabel),
  };
  return (
    <Page isRuled title="نتيجة الفحص">
      {Object.entries(facts).map(([label, value]) =>
        value ? (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ) : null,
      )}
    </Page>
  );
}

/** For an image that can be extracted, but whose copy will not start an ordinary computer. */
export function LoaderWarning({ inspection }: { inspection: Inspection | undefined }) {
  if (!inspection?.supported || inspection.copiedEfiLoaders.includes('x64')) return null;
  const loaders = inspection.copiedEfiLoaders;
  return loaders.length === 0 ? (
    <Callout
      tone="caution"
      title="ليس بين ملفات الصورة ملف إقلاع UEFI"
      body="يمكن نسخها، لكن الأرجح ألا يقلع الحاسوب منها. استخدم صورة رسمية غير معدَّلة."
    />
  ) : (
    <Callout
      tone="caution"
      title={`هذه الصورة لحواسيب ${listOf(loaders)}`}
      body="لن تقلع على حواسيب x64، وهي أغلب حواسيب Intel وAMD. تأكد من معالج حاسوبك."
    />
  );
}
