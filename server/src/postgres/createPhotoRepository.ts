import { and, eq, lt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { PhotoRepository } from '../photos/photoRepository';
import { gearItems } from './schema/gearTables';
import { sitePhotos } from './schema/jobTables';
import { photos } from './schema/syncTables';

const IS_UNREFERENCED = and(
  ...[gearItems, sitePhotos].map(
    (table) => sql`not exists (
      select from ${table} where ${table.teamId} = ${photos.teamId} and ${table.photoId} = ${photos.id}
    )`,
  ),
);

export function createPhotoRepository(connection: NodePgDatabase): PhotoRepository {
  return {
    async insertPhoto(teamId, photoId, content, uploadedAt) {
      await connection
        .insert(photos)
        .values({ teamId, id: photoId, content, uploadedAt })
        .onConflictDoNothing();
    },
    async findPhoto(teamId, photoId) {
      const [photo] = await connection
        .select({ content: photos.content })
        .from(photos)
        .where(and(eq(photos.teamId, teamId), eq(photos.id, photoId)));
      return photo?.content;
    },
    async deleteUnreferencedPhotos(teamId, photoIds) {
      const isListed = sql`${photos.id} = any(${sql.param(photoIds)})`;
      await connection
        .delete(photos)
        .where(and(eq(photos.teamId, teamId), isListed, IS_UNREFERENCED));
    },
    async pruneUnreferencedPhotos(uploadedBefore) {
      await connection
        .delete(photos)
        .where(and(lt(photos.uploadedAt, uploadedBefore), IS_UNREFERENCED));
    },
  };
}
