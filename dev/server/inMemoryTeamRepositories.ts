import { listPhotoIds } from '../../server/src/photos/photoReferences';
import type { PhotoRepository } from '../../server/src/photos/photoRepository';
import type { RecordFilter, RecordRepository } from '../../server/src/sync/recordRepository';
import type { TeamRepository } from '../../server/src/teams/teamRepository';
import type { RecordChange } from '../../src/domain/records/entities';
import { getRecordKey } from '../../src/domain/recordSet';
import {
  deleteWhere,
  listTeamChanges,
  type InMemoryTables,
  type InMemoryTeam,
} from './inMemoryTables';

function requireTeam({ teamById }: InMemoryTables, teamId: string): InMemoryTeam {
  const team = teamById.get(teamId);
  if (team === undefined) throw new Error(`team ${teamId} does not exist`);
  return team;
}

export function createTeamRepository({ teamById }: InMemoryTables): TeamRepository {
  return {
    async insertTeam(teamId, counters) {
      teamById.set(teamId, {
        counters,
        changes: new Map(),
        mutationResultById: new Map(),
        photos: new Map(),
      });
    },
    async lockTeam(teamId) {
      return teamById.get(teamId)?.counters;
    },
    async findTeamIdByInviteCode(inviteCode) {
      return [...teamById.values()]
        .flatMap(listTeamChanges)
        .find(({ entity, record }) => entity === 'team' && record?.inviteCode === inviteCode)?.id;
    },
    async deleteTeam(teamId) {
      teamById.delete(teamId);
    },
  };
}

function selectRecords(team: InMemoryTeam, { entity, field, value }: RecordFilter): RecordChange[] {
  if (field === 'id') {
    const row = team.changes.get(getRecordKey(entity, value));
    return row === undefined ? [] : [row.change];
  }
  return listTeamChanges(team).filter(
    (change) =>
      change.entity === entity &&
      change.record !== null &&
      (field === 'teamId' || Reflect.get(change.record, field) === value),
  );
}

export function createRecordRepository(tables: InMemoryTables): RecordRepository {
  return {
    async loadRecords(teamId, filters) {
      const team = requireTeam(tables, teamId);
      return filters.flatMap((filter) => selectRecords(team, filter));
    },
    async loadRecordsAndResults(teamId, filters, mutationIds) {
      const team = requireTeam(tables, teamId);
      return {
        changes: filters.flatMap((filter) => selectRecords(team, filter)),
        results: mutationIds.flatMap((id) => team.mutationResultById.get(id) ?? []),
      };
    },
    async saveChanges(teamId, { changes, counters, appliedMutationIds }) {
      const team = requireTeam(tables, teamId);
      team.counters = counters;
      for (const row of changes) {
        team.changes.set(getRecordKey(row.change.entity, row.change.id), row);
      }
      for (const id of appliedMutationIds) team.mutationResultById.set(id, { id, error: null });
    },
    async listChanges(teamId, since, limit) {
      const rows = [...requireTeam(tables, teamId).changes.values()]
        .filter(({ version }) => version > since)
        .sort((a, b) => a.version - b.version);
      const page = rows.slice(0, limit);
      return {
        changes: page.map(({ change }) => change),
        cursor: page.at(-1)?.version ?? since,
        hasMore: rows.length > limit,
      };
    },
    async saveRejection(teamId, id, error) {
      requireTeam(tables, teamId).mutationResultById.set(id, { id, error });
    },
  };
}

function deleteUnreferencedPhotosWhere(
  team: InMemoryTeam,
  isMatch: (photoId: string, uploadedAt: Date) => boolean,
): void {
  const referencedIds = new Set(listPhotoIds(listTeamChanges(team)));
  deleteWhere(
    team.photos,
    ({ uploadedAt }, id) => !referencedIds.has(id) && isMatch(id, uploadedAt),
  );
}

export function createPhotoRepository(tables: InMemoryTables): PhotoRepository {
  return {
    async insertPhoto(teamId, photoId, content, uploadedAt) {
      const { photos } = requireTeam(tables, teamId);
      if (!photos.has(photoId)) photos.set(photoId, { content, uploadedAt });
    },
    async findPhoto(teamId, photoId) {
      return tables.teamById.get(teamId)?.photos.get(photoId)?.content;
    },
    async deleteUnreferencedPhotos(teamId, photoIds) {
      deleteUnreferencedPhotosWhere(requireTeam(tables, teamId), (id) => photoIds.includes(id));
    },
    async pruneUnreferencedPhotos(uploadedBefore) {
      for (const team of tables.teamById.values()) {
        deleteUnreferencedPhotosWhere(team, (_id, uploadedAt) => uploadedAt < uploadedBefore);
      }
    },
  };
}
