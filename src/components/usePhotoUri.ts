import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../services/servicesContext';
import { useActiveSession } from '../sync/sessionHooks';

/** Returns the URI of a photo stored on this phone, or null. It works without a team. */
export function usePhotoUri(photoId: string): string | null {
  const { logError } = useServices();
  const { photoStore } = useActiveSession();
  const isStored = useStore(photoStore, (state) => state.storedIds.has(photoId));
  // Keyed by id, because a recycled list row receives another `photoId`.
  const [uriById, setUriById] = useState<Record<string, string | null>>({});

  useEffect(() => {
    if (!isStored) return;
    const { getPhotoUri } = photoStore.getState();
    getPhotoUri(photoId).then(
      (uri) => setUriById((uris) => ({ ...uris, [photoId]: uri })),
      logError,
    );
  }, [photoStore, photoId, isStored, logError]);

  return uriById[photoId] ?? null;
}
