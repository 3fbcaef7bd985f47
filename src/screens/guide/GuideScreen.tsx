import { ltr } from '../../ui/arabic/bidi';
import { size } from '../../ui/arabic/numbers';
import { bootSteps } from '../../ui/arabic/profiles';
import { Callout } from '../../ui/Callout';
import { Page } from '../../ui/Page';
import { TextList } from '../../ui/TextList';
import { Screen } from '../shell/Screen';

const CHOOSING = [
  `الأسهل فلاشة سعتها ${size(16e9)} أو ${size(32e9)}، فأغلبها يُباع بنظام FAT32 ويكفي أن تفرغها.`,
  'الفلاشات الأكبر تُباع غالبًا بنظام exFAT، وتحتاج إلى تهيئة.',
];
const FORMATTING = [
  'في Android: افتح الإعدادات ثم التخزين، واختر الفلاشة ثم «تهيئة». أغلب الهواتف تختار FAT32 للفلاشات الصغيرة.',
  `في iPhone وiPad منذ iOS 18: افتح «الملفات»، واضغط مطوّلًا على الفلاشة، واختر «مسح» ثم ${ltr('MS-DOS (FAT)')}.`,
  'في حاسوب Windows: انقر الفلاشة بالزر الأيمن، واختر «تهيئة» ثم FAT32.',
  `في Mac: افتح «أداة القرص»، واختر «مسح» ثم ${ltr('MS-DOS (FAT)')}.`,
];
const CONNECTING = [
  'أوصلها مباشرة أو بمحوّل OTG. منفذ Lightning يحتاج محوّلًا موصولًا بالشاحن.',
  'إن لم تظهر في Android فابحث في الإعدادات عن OTG وفعّله.',
  'اشحن الهاتف، فهو الذي يمدّ الفلاشة بالطاقة.',
  'عند اختيار الوجهة اختر الفلاشة نفسها، لا مجلدًا فيها.',
];
const TROUBLE = [
  'جرّب منفذ USB آخر.',
  'في إعدادات الحاسوب اختر وضع UEFI وعطّل Fast Boot. تفتحها غالبًا بمفتاح F2 أو Delete.',
  'مع Kali عطّل Secure Boot. إن كان قرصك مشفّرًا بـ BitLocker فجهّز مفتاح الاسترداد قبل ذلك.',
];

export function GuideScreen() {
  return (
    <Screen
      title="دليل الفلاشة"
      aside={
        <>
          <Page title="أوصلها بالهاتف">
            <TextList items={CONNECTING} />
          </Page>
          <Page title="أقلع الحاسوب منها">
            <TextList isNumbered items={bootSteps('windows')} />
          </Page>
          <Page title="إن لم تظهر في قائمة الإقلاع">
            <TextList items={TROUBLE} />
          </Page>
        </>
      }
    >
      <Page title="اختر الفلاشة">
        <TextList items={CHOOSING} />
      </Page>
      <Page title="هيّئها بنظام FAT32">
        <Callout tone="caution" title="التهيئة تمسح كل ما في الفلاشة" body="انقل ملفاتك منها أولًا." />
        <TextList items={FORMATTING} />
      </Page>
    </Screen>
  );
}
