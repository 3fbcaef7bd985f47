import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { findEntry, type SourceEntry } from '../../core/catalog/sourceEntry';
import { hostOf } from '../../core/download/link';
import { listOf, ltr } from '../../ui/arabic/bidi';
import { PROFILE_BADGES, PROFILE_LIMITS } from '../../ui/arabic/profiles';
import { Badge } from '../../ui/Callout';
import { Fill, Row } from '../../ui/layout';
import { Fact, Page } from '../../ui/Page';
import { SystemMark } from '../../ui/SystemMark';
import { Text } from '../../ui/Text';
import { TextList } from '../../ui/TextList';
import { LinkField, OfferAction, OfferResult, resultKeyOf } from '../link/Offer';
import { OfficialPageButton } from '../shared/OfficialPageButton';
import { NotFound } from '../shell/NotFound';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';

const MICROSOFT_STEPS = [
  'افتح الصفحة الرسمية، وانزل إلى قسم صورة القرص ISO.',
  'اختر الإصدار ثم اللغة، واضغط Confirm بعد كل منهما.',
  `اضغط مطوّلًا على زر ${ltr('64-bit Download')} وانسخ الرابط.`,
  'عُد إلى هنا والصقه. الرابط صالح ليوم واحد تقريبًا.',
];
const VENDOR_STEPS = ['افتح الصفحة الرسمية.', 'اضغط مطوّلًا على زر تنزيل الصورة وانسخ الرابط.', 'عُد إلى هنا والصقه.'];

function SourceFacts({ entry }: { entry: SourceEntry }) {
  return (
    <>
      <Page isRuled title="المصدر">
        <Fact label="الموقع الرسمي">{ltr(hostOf(entry.officialPageUrl))}</Fact>
        {entry.version !== undefined && <Fact label="آخر إصدار تعرفه المكتبة">{ltr(entry.version)}</Fact>}
        {entry.kaliImageName !== undefined && <Fact label="الصورة المحددة">{ltr(entry.kaliImageName)}</Fact>}
      </Page>
      <Page title="أين تجد البصمة؟">
        <Text>
          {entry.checksumHint}
          {entry.list && ' يجلبها التطبيق مع التنزيل ويقارنها بنفسه.'}
        </Text>
      </Page>
      <Page title="الحدود">
        <TextList items={PROFILE_LIMITS[entry.extractProfile]} />
      </Page>
    </>
  );
}

export const SourceScreen = observer(function SourceScreen() {
  const stores = useStores();
  const entry = findEntry(stores.catalog, useLocalSearchParams<{ id: string }>().id);
  if (!entry) return <NotFound />;
  const offers = stores.offerFor(entry);
  return (
    <Screen
      title={ltr(entry.name)}
      step="image"
      resultKey={resultKeyOf(offers)}
      aside={<SourceFacts entry={entry} />}
      action={<OfferAction offers={offers} hasDirectUrl={entry.directUrl !== undefined} />}
    >
      <OfferResult offers={offers} />
      <Page>
        <Row>
          <SystemMark id={entry.id} size={64} />
          <Fill>
            <Text variant="strong">{listOf([entry.vendor, entry.arch])}</Text>
            <Badge {...PROFILE_BADGES[entry.extractProfile]} />
          </Fill>
        </Row>
        <Text>{entry.notes}</Text>
      </Page>
      <Page title={entry.directUrl ? 'أو خذ رابطًا من الصفحة الرسمية' : 'خذ رابط التنزيل'}>
        {!entry.directUrl && (
          <TextList isNumbered items={entry.extractProfile === 'windows' ? MICROSOFT_STEPS : VENDOR_STEPS} />
        )}
        <OfficialPageButton entry={entry} />
        <LinkField offers={offers} />
      </Page>
    </Screen>
  );
});
