import type { FastifyInstance } from 'fastify';

import { RuleError } from '../../../src/domain/errors';
import { isJpeg } from '../../../src/domain/jpeg';
import { MAX_PHOTO_BYTES } from '../../../src/domain/limits';
import { requireMembership } from '../http/authentication';
import { parseIdParameter } from '../http/requestParsing';
import type { ServerContext } from '../serverContext';

export function registerPhotoRoutes(
  server: FastifyInstance,
  { database, getCurrentTime }: ServerContext,
): void {
  server.put('/photos/:id', { bodyLimit: MAX_PHOTO_BYTES }, async (request, reply) => {
    const { teamId } = requireMembership(request);
    const photoId = parseIdParameter(request);
    if (!Buffer.isBuffer(request.body) || !isJpeg(request.body)) {
      throw new RuleError('invalid_request', 'body must be a JPEG image');
    }
    await database.photos.insertPhoto(teamId, photoId, request.body, getCurrentTime());
    return reply.code(204).send();
  });

  server.get('/photos/:id', async (request, reply) => {
    const { teamId } = requireMembership(request);
    const photoId = parseIdParameter(request);
    const content = await database.photos.findPhoto(teamId, photoId);
    if (content === undefined) {
      throw new RuleError('not_found', `photo ${photoId} does not exist in this team`);
    }
    return reply.type('image/jpeg').send(content);
  });
}
