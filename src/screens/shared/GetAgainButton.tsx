import { observer } from 'mobx-react-lite';
import { Button } from '../../ui/Button';
import { usePickImage } from '../pick/usePickImage';
import { goHome, openFromHome } from '../shell/navigation';
import { useStores } from '../shell/stores';
import type { ImageProps } from './withImage';

/** The way on from an image that is gone, damaged or not the vendor's. A download starts again from nothing. */
export const GetAgainButton = observer(function GetAgainButton({ image }: ImageProps) {
  const stores = useStores();
  const pickImage = usePickImage();
  const { origin, url } = image.record;
  function pickAgain() {
    // First: the screens of a replaced image leave for Home by themselves, and would take the new one with them.
    goHome();
    return pickImage();
  }
  if (origin === 'files' && image.problem)
    return <Button kind="main" icon="folder" label="اختر الملف من جديد" onPress={pickAgain} />;

  const { entry } = image;
  if (!entry && !url)
    return <Button kind="main" icon="library" label="نزّل الصورة من المكتبة" onPress={() => openFromHome('/library')} />;

  function downloadAgain() {
    const offer = stores.offerFor(entry);
    const link = entry?.directUrl ? undefined : url;
    offer.setLinkText(link ?? '');
    if (link) void offer.checkLink();
    else if (entry?.directUrl) void offer.checkLibrary();
    openFromHome(entry ? `/library/${entry.id}` : '/link');
  }
  return <Button kind="main" icon="download" label="نزّل من جديد" onPress={downloadAgain} />;
});
