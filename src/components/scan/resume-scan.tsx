import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { recoverErrand } from '@/store/photo-errand';

/** Takes the user back to their team sheet, photo in hand, if the app was ended while the camera was open. */
export function ResumeScan(): ReactNode {
  useEffect(() => {
    void recoverErrand().then((errand) => {
      if (!errand) return;
      const { matchId, team } = errand;
      router.push(matchId ? `/match/${matchId}` : '/new');
      router.push(matchId ? `/match/${matchId}/sheet?team=${team}` : `/sheet?team=${team}`);
    });
  }, []);
  return null;
}
