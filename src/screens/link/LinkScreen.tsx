import { observer } from 'mobx-react-lite';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';
import { LinkField, OfferAction, OfferResult, resultKeyOf } from './Offer';

export const LinkScreen = observer(function LinkScreen() {
  const offers = useStores().offerFor();
  return (
    <Screen title="رابط HTTPS" step="image" resultKey={resultKeyOf(offers)} action={<OfferAction offers={offers} />}>
      <OfferResult offers={offers} />
      <Page>
        <LinkField offers={offers} />
        <Text variant="small" color="faint">
          في موقع الناشر، اضغط مطوّلًا على زر التنزيل وانسخ الرابط. سترى اسم الملف وحجمه قبل أن يبدأ التنزيل.
        </Text>
      </Page>
    </Screen>
  );
});
