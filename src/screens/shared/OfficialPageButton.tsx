import type { SourceEntry } from '../../core/catalog/sourceEntry';
import { Button } from '../../ui/Button';
import { useStores } from '../shell/stores';

export function OfficialPageButton({ entry, kind }: { entry: SourceEntry; kind?: 'quiet' }) {
  const { openPage } = useStores();
  return <Button kind={kind} icon="page" label="افتح الصفحة الرسمية" onPress={() => openPage(entry.officialPageUrl)} />;
}
