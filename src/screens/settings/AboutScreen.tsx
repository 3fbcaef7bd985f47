import { NO_BOOT_GUARANTEE } from '../../ui/arabic/profiles';
import { LinkRow, Page } from '../../ui/Page';
import { Seal } from '../../ui/Seal';
import { Text } from '../../ui/Text';
import { TextList } from '../../ui/TextList';
import { open } from '../shell/navigation';
import { Screen } from '../shell/Screen';

const PROMISES = [
  'مجاني، بلا إعلانات ولا مشتريات.',
  'لا يحتوي أي نظام تشغيل. الصور تأتي من مواقع ناشريها، وأسماء الأنظمة ملك لأصحابها.',
  'لا يهيّئ الفلاشات، ولا يكتب عليها إلا ملفات.',
  NO_BOOT_GUARANTEE,
];

export function AboutScreen() {
  return (
    <Screen
      title="عن التطبيق"
      aside={
        <>
          <Page title="فاحص صور الأنظمة">
            <TextList items={PROMISES} />
          </Page>
          <Page isRuled>
            <LinkRow
              icon="files"
              title="التراخيص"
              detail="البرمجيات والخطوط التي في التطبيق"
              onPress={() => open('/licences')}
            />
          </Page>
        </>
      }
    >
      <Seal
        tone="info"
        icon="signed"
        title="المعالجة محلية"
        body="الفحص وحساب البصمة والاستخراج تجري كلها على جهازك، ولا تُرفع صورك إلى أي خادم."
      />
      <Page title="الخصوصية">
        <Text>لا حساب، ولا تحليلات، ولا تقارير أعطال. التطبيق لا يجمع عنك أي بيانات.</Text>
        <Text>
          لا يتصل إلا حين تطلب تنزيلًا أو بصمة، وبخوادم الصورة وقائمة بصماتها ومفتاح ناشرها فقط. وهي ترى عنوان اتصالك كما
          يراه أي موقع.
        </Text>
      </Page>
    </Screen>
  );
}
