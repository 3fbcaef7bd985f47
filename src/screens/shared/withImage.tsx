import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { type FunctionComponent, useCallback } from 'react';
import type { ImageStore } from '../../stores/imageStore';
import { NotFound } from '../shell/NotFound';
import { useStores } from '../shell/stores';

export interface ImageProps {
  image: ImageStore;
}

/** A screen about the image in its route. The file is looked at again whenever the screen or the app comes back. */
export function withImage(Content: FunctionComponent<ImageProps>) {
  const Observed = observer(Content);
  return observer(function ImageRoute() {
    const { shelf, presence } = useStores();
    const image = shelf.find(useLocalSearchParams<{ id: string }>().id);
    const { isOnScreen } = presence;
    useFocusEffect(
      useCallback(() => {
        if (isOnScreen) void image?.inspect();
      }, [image, isOnScreen]),
    );
    return image ? <Observed image={image} /> : <NotFound />;
  });
}
