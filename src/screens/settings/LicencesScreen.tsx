import { useState } from 'react';
import { ltr } from '../../ui/arabic/bidi';
import { Button } from '../../ui/Button';
import { LongList } from '../../ui/LongList';
import { LinkRow } from '../../ui/Page';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { Frame } from '../shell/Screen';
import licences from './licences.json';

type Shipped = (typeof licences.packages)[number];

export function LicencesScreen() {
  const [shown, setShown] = useState<Shipped>();
  const close = () => setShown(undefined);
  return (
    <Frame title="التراخيص">
      <LongList
        items={licences.packages}
        render={(item) => (
          <LinkRow title={ltr(item.name)} detail={`ترخيص ${ltr(item.licence)}`} onPress={() => setShown(item)} />
        )}
      />
      {shown && (
        <Sheet title={ltr(shown.name)} onClose={close}>
          <Button label="أغلق" onPress={close} />
          <Text variant="small" style={{ writingDirection: 'ltr' }}>
            {licences.texts[shown.text] ?? shown.licence}
          </Text>
        </Sheet>
      )}
    </Frame>
  );
}
