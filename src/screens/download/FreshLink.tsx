import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { findEntry } from '../../core/catalog/sourceEntry';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { OfficialPageButton } from '../shared/OfficialPageButton';
import { PasteField } from '../shared/PasteField';
import { useStores } from '../shell/stores';

export const FreshLink = observer(function FreshLink() {
  const { download, catalog } = useStores();
  const [text, setText] = useState('');
  const [isChecking, setChecking] = useState(false);
  const entry = findEntry(catalog, download.job?.sourceId);

  async function submit() {
    setChecking(true);
    await download.continueFrom(text);
    setChecking(false);
  }

  return (
    <Page title="أكمل من رابط جديد">
      <Text>إن كان للملف نفسه أكمل التطبيق من حيث توقف، متى سمح الهاتف بذلك.</Text>
      {entry && <OfficialPageButton entry={entry} />}
      <PasteField
        label="الرابط الجديد"
        placeholder="https://"
        inputMode="url"
        value={text}
        problem={download.linkProblem}
        onChangeText={setText}
      />
      <Button
        kind="main"
        icon="link"
        label="أكمل من هذا الرابط"
        isDisabled={text.trim() === ''}
        isBusy={isChecking}
        onPress={submit}
      />
    </Page>
  );
});
