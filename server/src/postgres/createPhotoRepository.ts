import { and, eq, lt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { PhotoRepository } from '../photos/photoRepository';
import { gearItems } from './schema/gearTables';
import { sitePhotos } from './schema/jobTables';
import { photos } from './schema/syncTables';

const REFERENCING_TABLES = [gearItems, sitePhotos];

const IS_UNREFERENCED = and(
  ...REFERENCING_TABLES.map(
    (table) => sql`not exists (
      select from ${table} where ${table.teamId} = ${photos.teamId} and ${table.photoId} = ${photos.id}
    )`,
  ),
);

const REFERENCED_KEYS = sql.join(
  REFERENCING_TABLES.map((table) => sql`select ${table.teamId}, ${table.photoId} from ${table}`),
  sql` union all `,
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
      // `except` reads each table once. Without sequential scans, `not exists` can be planned as a
      // nested loop that reads a team's rows again for each of its photos.
      const unreferencedKeys = sql`
        select ${photos.teamId}, ${photos.id} from ${photos}
        where ${lt(photos.uploadedAt, uploadedBefore)}
        except (${REFERENCED_KEYS})`;
      await connection
        .delete(photos)
        .where(sql`(${photos.teamId}, ${photos.id}) in (${unreferencedKeys})`);
    },
  };
}
