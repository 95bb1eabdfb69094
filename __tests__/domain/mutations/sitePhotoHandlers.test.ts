import { buildSitePhoto } from '../../helpers/recordBuilders';
import { createTeamState, MEMBER, OWNER } from './teamState';

describe('saveSitePhoto on a job with 20 photos', () => {
  const sitePhoto = Array.from({ length: 20 }, () => buildSitePhoto());

  it('rejects another photo', () => {
    expect(createTeamState({ sitePhoto }).getErrorCode('saveSitePhoto', buildSitePhoto())).toBe(
      'photo_limit_reached',
    );
  });

  it('accepts a caption edit', () => {
    const [change] = createTeamState({ sitePhoto }).applyMutation('saveSitePhoto', {
      id: sitePhoto[0].id,
      caption: 'After',
    });

    expect(change.record.caption).toBe('After');
  });
});

describe('deleteSitePhoto', () => {
  it.each([
    ['the member who added it', MEMBER],
    ['the owner', OWNER],
  ])('is allowed for %s', (_description, actor) => {
    const state = createTeamState();
    const [{ id }] = state.applyMutation('saveSitePhoto', buildSitePhoto(), MEMBER);

    state.applyMutation('deleteSitePhoto', { id }, actor);

    expect(state.listRecords('sitePhoto')).toEqual([]);
  });
});
