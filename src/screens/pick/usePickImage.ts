import { open } from '../shell/navigation';
import { useStores } from '../shell/stores';

/** Opens the system's picker, and then the image that the user chose. */
export function usePickImage() {
  const { shelf } = useStores();
  return async () => {
    const image = await shelf.pick();
    if (image) open(`/image/${image.id}`);
  };
}
