import { useFocusEffect } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { ltr } from '../../ui/arabic/bidi';
import { size } from '../../ui/arabic/numbers';
import { Button } from '../../ui/Button';
import { Fact, LinkRow, Page } from '../../ui/Page';
import { open } from '../shell/navigation';
import { Screen } from '../shell/Screen';
import { useStores } from '../shell/stores';

const sizeIfKnown = (bytes: number | undefined) => (bytes === undefined ? '—' : size(bytes));

export const SettingsScreen = observer(function SettingsScreen() {
  const { shelf } = useStores();
  useFocusEffect(useCallback(() => void shelf.measureStorage(), [shelf]));
  return (
    <Screen
      title="الإعدادات"
      aside={
        <Page isRuled title="التطبيق">
          <LinkRow
            icon="guide"
            title="دليل الفلاشة"
            detail="تجهيزها وتوصيلها والإقلاع منها"
            onPress={() => open('/guide')}
          />
          <LinkRow icon="info" title="عن التطبيق" detail="الخصوصية والتراخيص" onPress={() => open('/about')} />
        </Page>
      }
    >
      <Page isRuled title="التخزين">
        <Fact label="المساحة المستخدمة">{sizeIfKnown(shelf.usedBytes)}</Fact>
        <Fact label="المتاح في الجهاز">{sizeIfKnown(shelf.freeBytes)}</Fact>
        <Fact label="آخر تنزيل">{shelf.kept ? ltr(shelf.kept.record.fileName) : 'لا يوجد'}</Fact>
      </Page>
      <Button
        kind="danger"
        icon="remove"
        label="احذف آخر تنزيل"
        isDisabled={!shelf.kept}
        onPress={() => shelf.clearKept()}
      />
    </Screen>
  );
});
