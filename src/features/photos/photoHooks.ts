import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { sortBy } from '../../core/collections';
import type { SitePhoto } from '../../domain/records/job';
import { useServices } from '../../services/servicesContext';
import { useRecordsWhere, useSyncStatus, useWorkspace } from '../../sync/workspaceHooks';

interface PhotoFile {
  isStored: boolean;
  /** Null until the stored file is located. */
  uri: string | null;
}

/** Locates a photo's file. While it is missing, requests it on mount and after each sync. */
export function usePhotoFile(photoId: string): PhotoFile {
  const { logError } = useServices();
  const { photoStore, syncEngine } = useWorkspace();
  const isStored = useStore(photoStore, (state) => state.storedIds.has(photoId));
  const retryKey = useSyncStatus((status) => (isStored ? null : status.lastSyncedAt));
  const [locatedFile, setLocatedFile] = useState<{ photoId: string; uri: string | null }>();

  useEffect(() => {
    if (!isStored) void syncEngine.downloadPhoto(photoId);
  }, [syncEngine, photoId, isStored, retryKey]);

  useEffect(() => {
    if (!isStored) return undefined;
    let isCurrent = true;
    photoStore
      .getState()
      .getPhotoUri(photoId)
      .then((uri) => isCurrent && setLocatedFile({ photoId, uri }), logError);
    return () => {
      isCurrent = false;
    };
  }, [photoStore, photoId, isStored, logError]);

  // A recycled list row still holds the file of its previous `photoId`.
  return { isStored, uri: locatedFile?.photoId === photoId ? locatedFile.uri : null };
}

export function useIsUploadPending(photoId: string): boolean {
  return useStore(useWorkspace().photoStore, (state) => state.pendingUploadIds.has(photoId));
}

/** Returns a job's photos, newest first. */
export function useSitePhotos(jobId: string): SitePhoto[] {
  const sitePhotos = useRecordsWhere('sitePhoto', 'jobId', jobId);
  return sortBy(sitePhotos, ({ takenAt }) => takenAt, 'descending');
}
