import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { WorkProgress } from '../shared/WorkProgress';
import { useStores } from '../shell/stores';

export const CopySheet = observer(function CopySheet() {
  const { copying } = useStores().shelf;
  if (!copying) return null;
  return (
    <Sheet title="نسخ الصورة إلى الهاتف" onClose={() => copying.cancel()}>
      <Text>لا يمكن فحص هذا الملف في مكانه، فيعمل التطبيق على نسخة مؤقتة يحذفها بعد ذلك.</Text>
      <WorkProgress label="جارٍ النسخ" work={copying} />
      <Button label="ألغِ النسخ" onPress={() => copying.cancel()} />
    </Sheet>
  );
});
