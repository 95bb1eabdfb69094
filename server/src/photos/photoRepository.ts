/** A photo is unreferenced when no gear item or site photo of its team has its id as `photoId`. */
export interface PhotoRepository {
  /** Keeps the stored photo when `photoId` exists. */
  insertPhoto: (
    teamId: string,
    photoId: string,
    content: Buffer,
    uploadedAt: Date,
  ) => Promise<void>;
  findPhoto: (teamId: string, photoId: string) => Promise<Buffer | undefined>;
  /** Deletes those of `photoIds` that are unreferenced. */
  deleteUnreferencedPhotos: (teamId: string, photoIds: string[]) => Promise<void>;
  /** Deletes the unreferenced photos of every team that were uploaded before `uploadedBefore`. */
  pruneUnreferencedPhotos: (uploadedBefore: Date) => Promise<void>;
}
