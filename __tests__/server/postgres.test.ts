import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/node-postgres';
import { Client } from 'pg';

import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import {
  applyMigrations,
  createPostgresDatabase,
} from '../../server/src/postgres/createPostgresDatabase';
import { createPhotoRepository } from '../../server/src/postgres/createPhotoRepository';
import { createRecordRepository } from '../../server/src/postgres/createRecordRepository';
import { PLANNER_SETTINGS } from '../../server/src/postgres/preparedStatements';
import { MIGRATIONS_DIRECTORY } from '../helpers/postgresDatabase';
import { buildClient } from '../helpers/recordBuilders';
import { signUpOwner } from '../helpers/testAccounts';
import { expectError, setUpServer } from './apiSuite';
import { buildJobMutations, buildMutation } from './mutationBuilders';

function buildClientMutations(clientCount, fields = {}) {
  return Array.from({ length: clientCount }, () =>
    buildMutation('saveClient', buildClient({ id: randomUUID(), ...fields })),
  );
}

async function countRowReads(connection, tableName, operation) {
  const countQuery = `
    select (seq_tup_read + idx_tup_fetch)::integer as count
    from pg_stat_xact_user_tables where relname = '${tableName}'`;
  await connection.query('begin');
  const initialCount = (await connection.query(countQuery)).rows[0].count;
  await operation();
  return (await connection.query(countQuery)).rows[0].count - initialCount;
}

function insertGearWithPhotos(connection, teamId, itemCount) {
  return connection.query(
    `with new_photos as (
       insert into photos (team_id, id, content, uploaded_at)
       select $1, gen_random_uuid(), '', 'epoch' from generate_series(1, $2) returning *
     )
     insert into gear_items (team_id, version, id, name, category, inspection_interval_days, created_at, photo_id)
     select team_id, 1, id, 'Rope', 'rope', 180, uploaded_at, id from new_photos`,
    [teamId, itemCount],
  );
}

describe('migrations', () => {
  let database;
  beforeEach(async () => {
    database = await createTemporaryDatabase();
  });
  afterEach(() => database.drop());

  const runMigration = (name) =>
    database.runQuery(readFileSync(`${MIGRATIONS_DIRECTORY}/${name}.sql`, 'utf8'));

  it('run once when several replicas start together', async () => {
    await Promise.all(
      Array.from({ length: 3 }, () => applyMigrations(database.url, MIGRATIONS_DIRECTORY)),
    );

    expect(await database.runQuery('select epoch from database_epoch')).toHaveLength(1);
  });

  it('keep an applied mutation id as a result without an error', async () => {
    const id = randomUUID();
    await runMigration('0000_create_accounts_teams_and_records');
    await database.runQuery('insert into applied_mutations values ($1, $2)', [randomUUID(), id]);

    await runMigration('0001_store_mutation_rejections');

    expect(await database.runQuery('select id, error from mutation_results')).toEqual([
      { id, error: null },
    ]);
  });
});

describe('the server on PostgreSQL', () => {
  const logLines = [];
  const server = setUpServer('postgres', { logStream: { write: (line) => logLines.push(line) } });
  let owner;
  beforeEach(async () => {
    owner = await signUpOwner(server);
  });

  it('returns the new databaseEpoch after the restore step', async () => {
    const [{ epoch }] = await server.database.runQuery(
      'update database_epoch set epoch = gen_random_uuid() returning epoch',
    );

    expect((await owner.sendRequest('GET', '/sync')).body.databaseEpoch).toBe(epoch);
  });

  it('stores and reveals nothing when a write fails, and accepts the retry', async () => {
    const mutations = buildJobMutations({ title: 'Private title' });
    await server.database.runQuery(
      'alter table jobs add constraint always_fails check (false) not valid',
    );

    const response = await owner.tryPushMutations(...mutations);
    await server.database.runQuery('alter table jobs drop constraint always_fails');

    expect(response).toEqual({
      status: 500,
      body: { error: { code: 'internal_error', message: 'internal server error' } },
    });
    expect(logLines.join('')).toContain('code 23514');
    expect(logLines.join('')).not.toContain('Private title');
    expect((await owner.pullRecords()).client.size).toBe(0);
    await owner.pushMutations(...mutations);
    expect((await owner.pullRecords()).job.size).toBe(1);
  });

  it('deletes the mutation results with their team', async () => {
    const { appliedMutationIds } = (await owner.pushMutations(...buildJobMutations())).body;

    await owner.sendRequest('DELETE', '/account');

    expect(
      await server.database.records.loadRecordsAndResults(owner.teamId, [], appliedMutationIds),
    ).toMatchObject({ results: [] });
  });

  it('splits long records into pages of about 1 MiB', async () => {
    await owner.pushMutations(...buildClientMutations(150, { notes: 'x'.repeat(10_000) }));

    const firstPage = (await owner.sendRequest('GET', '/sync')).body;

    expect(JSON.stringify(firstPage).length).toBeLessThan(1_100_000);
    expect((await owner.pullRecords()).client.size).toBe(150);
  });

  it('reads only the requested row with a plan made while the table was small', async () => {
    const [mutation, ...laterMutations] = buildClientMutations(200);
    const filters = [{ entity: 'client', field: 'id', value: mutation.payload.id }];
    const connection = new Client({ connectionString: server.database.url });
    const loadClient = () => createRecordRepository(connection).loadRecords(owner.teamId, filters);
    await connection.connect();
    try {
      await owner.pushMutations(mutation);
      await connection.query(`${PLANNER_SETTINGS}; analyze clients`);
      await loadClient();
      await owner.pushMutations(...laterMutations);

      expect(await countRowReads(connection, 'clients', loadClient)).toBe(1);
    } finally {
      await connection.end();
    }
  });

  it('reads each gear item once to prune photos with outdated statistics', async () => {
    const connection = new Client({ connectionString: server.database.url });
    const photos = createPhotoRepository(drizzle(connection, { casing: 'snake_case' }));
    const prunePhotos = () => photos.pruneUnreferencedPhotos(new Date());
    await connection.connect();
    try {
      await insertGearWithPhotos(connection, owner.teamId, 1);
      await connection.query(`${PLANNER_SETTINGS}; analyze gear_items, photos`);
      await insertGearWithPhotos(connection, owner.teamId, 49);

      expect(await countRowReads(connection, 'gear_items', prunePhotos)).toBe(50);
    } finally {
      await connection.end();
    }
  });

  it('does not reuse a connection whose transaction timed out', async () => {
    const database = createPostgresDatabase(`${server.database.url}?query_timeout=1000`, jest.fn());
    const lockHolder = new Client(server.database.url);
    await lockHolder.connect();
    await lockHolder.query('begin; lock table teams');
    try {
      const transaction = database.runTransaction(({ teams }) => teams.lockTeam(owner.teamId));

      await expect(transaction).rejects.toHaveProperty('cause.message', 'Query read timeout');
      await expect(database.checkConnection()).resolves.toBeUndefined();
    } finally {
      await lockHolder.end();
      await database.close();
    }
  });

  it('reports an outage on /health and recovers without a restart', async () => {
    await server.database.setConnectionsAllowed(false);
    await server.database.terminateConnections();

    const outageResponse = await server.sendRequest('GET', '/health');
    await server.database.setConnectionsAllowed(true);

    expectError(outageResponse, 503, 'database_unavailable');
    expect(server.database.connectionErrors).not.toHaveLength(0);
    expect(await server.sendRequest('GET', '/health')).toEqual({
      status: 200,
      body: { status: 'ok' },
    });
  });
});
