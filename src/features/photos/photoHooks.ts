import { useEffect } from 'react';
import { useStore } from 'zustand';

import { usePhotoUri } from '../../components/usePhotoUri';
import type { SitePhoto } from '../../domain/records/job';
import { useSyncStatus, useTable, useWorkspace } from '../../sync/workspaceHooks';
import { listSitePhotos } from './sitePhotoList';

interface PhotoFile {
  isStored: boolean;
  /** Null until the stored file is located. */
  uri: string | null;
}

/** Locates a photo's file. While it is missing, requests it on mount and after each sync. */
export function usePhotoFile(photoId: string): PhotoFile {
  const { photoStore, syncEngine } = useWorkspace();
  const uri = usePhotoUri(photoId);
  const isStored = useStore(photoStore, (state) => state.storedIds.has(photoId));
  const retryKey = useSyncStatus((status) => (isStored ? null : status.lastSyncedAt));

  useEffect(() => {
    if (!isStored) void syncEngine.downloadPhoto(photoId);
  }, [syncEngine, photoId, isStored, retryKey]);

  return { isStored, uri };
}

export function useIsUploadPending(photoId: string | null): boolean {
  const { photoStore } = useWorkspace();
  return useStore(photoStore, (state) => photoId !== null && state.pendingUploadIds.has(photoId));
}

export function useSitePhotos(jobId: string): SitePhoto[] {
  return listSitePhotos(useTable('sitePhoto'), jobId);
}
