import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { pruneExpiredData } from '../../server/src/pruneExpiredData';
import { MAX_PHOTO_BYTES } from '../../src/domain/limits';
import { createApiClient } from '../../src/services/api/apiClient';
import { createHttpTransport } from '../../src/services/api/httpTransport';
import { buildGearItem, buildSitePhoto, GEAR_ID, JOB_ID } from '../helpers/recordBuilders';
import { signUpMember, signUpOwner } from '../helpers/testAccounts';
import { DATABASE_TYPES, setUpServer } from './apiSuite';
import { buildJobMutations, buildMutation } from './mutationBuilders';

function buildJpeg(byteCount = 8) {
  const bytes = new Uint8Array(byteCount);
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}

describe.each(DATABASE_TYPES)('photos on %s', (database) => {
  const server = setUpServer(database);
  const photoId = randomUUID();
  const sitePhoto = buildSitePhoto({ photoId });
  const gearMutation = buildMutation('saveGearItem', buildGearItem({ photoId }));
  const sitePhotoMutation = buildMutation('saveSitePhoto', sitePhoto);
  let apiClient;
  let owner;

  const uploadPhoto = (user, bytes = buildJpeg()) => apiClient.uploadPhoto(user, photoId, bytes);
  const downloadPhoto = async (user) => (await apiClient.downloadPhoto(user, photoId)).data;
  const pruneAfterDays = (dayCount) =>
    pruneExpiredData(server.database, addDays(server.getCurrentTime(), dayCount));

  beforeEach(async () => {
    apiClient = createApiClient(createHttpTransport(server.url));
    owner = await signUpOwner(server);
    await owner.pushMutations(...buildJobMutations());
  });

  it('gives the team a 2 MB photo that a member uploaded', async () => {
    await uploadPhoto(await signUpMember(server, owner), buildJpeg(MAX_PHOTO_BYTES));

    expect((await downloadPhoto(owner)).length).toBe(MAX_PHOTO_BYTES);
  });

  it('keeps the first upload', async () => {
    await uploadPhoto(owner, buildJpeg(8));

    expect(await uploadPhoto(owner, buildJpeg(9))).toMatchObject({ kind: 'ok' });
    expect(await downloadPhoto(owner)).toEqual(buildJpeg(8));
  });

  it.each([
    ['a PNG', Uint8Array.of(0x89, 0x50, 0x4e, 0x47)],
    ['an empty body', new Uint8Array()],
  ])('rejects %s', async (_case, bytes) => {
    expect(await uploadPhoto(owner, bytes)).toMatchObject({ code: 'invalid_request' });
  });

  it.each([
    ['saveGearItem', { id: GEAR_ID, photoId: null }, gearMutation],
    ['deleteGearItem', { id: GEAR_ID }, gearMutation],
    ['deleteSitePhoto', { id: sitePhoto.id }, sitePhotoMutation],
    ['deleteJob', { id: JOB_ID }, sitePhotoMutation],
  ])(
    'deletes a photo when %s removes its last reference',
    async (type, payload, referenceMutation) => {
      await owner.pushMutations(referenceMutation);
      await uploadPhoto(owner);

      await owner.pushMutations({ type, payload });

      expect(await downloadPhoto(owner)).toBeNull();
    },
  );

  it('keeps a photo while any record refers to it', async () => {
    await uploadPhoto(owner);
    await owner.pushMutations(gearMutation, sitePhotoMutation);

    await owner.pushMutations(buildMutation('deleteGearItem', { id: GEAR_ID }));
    await pruneAfterDays(8);

    expect(await downloadPhoto(owner)).toEqual(buildJpeg());
  });

  it('prunes an upload that nothing refers to after a week', async () => {
    await uploadPhoto(owner);

    await pruneAfterDays(6);
    expect(await downloadPhoto(owner)).toEqual(buildJpeg());
    await pruneAfterDays(8);
    expect(await downloadPhoto(owner)).toBeNull();
  });

  it('deletes photos with their team', async () => {
    await uploadPhoto(owner);

    await owner.sendRequest('DELETE', '/account');

    expect(await server.database.photos.findPhoto(owner.teamId, photoId)).toBeUndefined();
  });
});
