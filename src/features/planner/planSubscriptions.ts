import type { RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import { useStorage, type Storage } from '../../storage';

export type PlanSubscription = Storage['subscribeToPlanState'];

/** Notifies of every change except the steps of a drag or keypad entry. */
export function useCommitSubscription(): PlanSubscription {
  const storage = useStorage();
  return (listener) =>
    storage.subscribeToPlanState(() => {
      if (!storage.draft.isPreviewing()) listener();
    });
}

function subscribeWhileOnScreen(storage: Storage, viewRef: RefObject<View | null>, listener: () => void) {
  let visibility: 'UNMEASURED' | 'ON_SCREEN' | 'OFF_SCREEN' = 'UNMEASURED';
  return storage.subscribeToPlanState(() => {
    if (!storage.draft.isPreviewing()) {
      visibility = 'UNMEASURED';
    } else if (visibility === 'UNMEASURED') {
      // Measured once for each gesture, because the list does not scroll during one.
      visibility = 'ON_SCREEN';
      viewRef.current?.measure((_x, _y, _width, height, _pageX, top) => {
        const isOffScreen = top + height < 0 || top > Dimensions.get('window').height;
        if (isOffScreen && visibility === 'ON_SCREEN') visibility = 'OFF_SCREEN';
      });
    }
    if (visibility !== 'OFF_SCREEN') listener();
  });
}

/** Notifies of the steps of a drag or keypad entry only if `viewRef` is on screen, and always of its end. */
export function useOnScreenSubscription(viewRef: RefObject<View | null>): PlanSubscription {
  const storage = useStorage();
  return (listener) => subscribeWhileOnScreen(storage, viewRef, listener);
}
