import { observer } from 'mobx-react-lite';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { LinkRow, Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { usePickImage } from '../pick/usePickImage';
import { open } from '../shell/navigation';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';
import { ImageRow } from './ImageRow';
import { DownloadUnderWay, ExtractionUnderWay } from './JobsUnderWay';

const Images = observer(function Images() {
  const { kept, picked } = useStores().shelf;
  return (
    <>
      <Page title="آخر تنزيل" isRuled={kept !== undefined}>
        {kept ? (
          <ImageRow image={kept} />
        ) : (
          <Stack gap="xs">
            <Text variant="strong" isCentered>
              لا يوجد تنزيل بعد
            </Text>
            <Text variant="small" color="faint" isCentered>
              اختر نظامًا من المكتبة، وستجد صورته هنا.
            </Text>
          </Stack>
        )}
      </Page>
      {picked && (
        <Page isRuled title="آخر ملف اخترته">
          <ImageRow image={picked} />
        </Page>
      )}
      <Row gap="s" style={{ justifyContent: 'center' }}>
        <Icon name="signed" color="faint" size={18} />
        <Text variant="small" color="faint">
          كل العمل على جهازك، بلا حساب ولا جمع بيانات.
        </Text>
      </Row>
    </>
  );
});

export function HomeScreen() {
  const pickImage = usePickImage();
  return (
    <Screen
      title="فاحص صور الأنظمة"
      motto="نزّل نظامًا رسميًا، وتحقّق منه، وانسخه إلى فلاشة."
      corner={<IconButton label="الإعدادات" icon="settings" color="onCover" onPress={() => open('/settings')} />}
      aside={<Images />}
    >
      <ExtractionUnderWay />
      <DownloadUnderWay />
      <Page isRuled title="من أين تأتي بالصورة؟">
        <LinkRow
          icon="library"
          title="المكتبة"
          detail="صور Windows وKali وغيرهما من مواقعها الرسمية"
          onPress={() => open('/library')}
        />
        <LinkRow icon="folder" title="اختيار من الملفات" detail="ملف ISO أو IMG موجود عندك" onPress={pickImage} />
        <LinkRow
          icon="link"
          title="رابط HTTPS"
          detail="رابط مباشر نسخته من موقع الناشر"
          onPress={() => open('/link')}
        />
      </Page>
    </Screen>
  );
}
