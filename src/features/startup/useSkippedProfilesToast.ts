import { useEffect } from 'react';
import { formatCount } from '../../format/number';
import { useSkippedProfiles } from '../../storage';
import { showToast } from '../../ui/toast';

export function useSkippedProfilesToast() {
  const skippedCount = useSkippedProfiles().length;
  useEffect(() => {
    if (skippedCount > 0) showToast('error', `${formatCount(skippedCount, 'profile')} couldn’t be opened.`);
  }, [skippedCount]);
}
