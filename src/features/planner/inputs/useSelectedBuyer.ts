import { useEffect, useState } from 'react';
import { usePlanSelector, useStorage } from '../../../storage';

/** The buyer whose inputs show. Opening another profile selects its first buyer. */
export function useSelectedBuyer() {
  const { draft } = useStorage();
  const buyerCount = usePlanSelector(({ input }) => input.buyers.length);
  const [selectedIndex, setSelectedIndex] = useState(0);

  useEffect(() => {
    let previousDraft = draft.getDraft();
    return draft.subscribe(() => {
      const { profileId, input } = draft.getDraft();
      // Save As also changes `profileId`, but keeps `input`.
      if (profileId !== previousDraft.profileId && input !== previousDraft.input) setSelectedIndex(0);
      previousDraft = draft.getDraft();
    });
  }, [draft]);

  return { buyerCount, buyerIndex: Math.min(selectedIndex, buyerCount - 1), selectBuyer: setSelectedIndex };
}
