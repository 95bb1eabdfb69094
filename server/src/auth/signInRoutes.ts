import type { FastifyInstance } from 'fastify';

import {
  linkRequestSchema,
  loginRequestSchema,
  redeemLinkRequestSchema,
  signUpRequestSchema,
} from '../../../src/domain/api/accountSchemas';
import { parseInput } from '../../../src/domain/errors';
import { RATE_LIMITED_ROUTE } from '../http/rateLimit';
import type { ServerContext } from '../serverContext';
import { logIn, signUp } from './passwords';
import { createSignInLink, redeemSignInLink } from './signInLinks';

export function registerSignInRoutes(server: FastifyInstance, context: ServerContext): void {
  server.post('/auth/signup', RATE_LIMITED_ROUTE, async (request, reply) => {
    const session = await signUp(context, parseInput(signUpRequestSchema, request.body));
    return reply.code(201).send(session);
  });

  server.post('/auth/login', RATE_LIMITED_ROUTE, async (request) =>
    logIn(context, parseInput(loginRequestSchema, request.body)),
  );

  server.post('/auth/link', RATE_LIMITED_ROUTE, async (request, reply) => {
    const { email } = parseInput(linkRequestSchema, request.body);
    const mail = await createSignInLink(context, email);
    // Not awaited: an SMTP exchange can outlast the phone's request timeout.
    context.mailer.sendMail(mail).catch((error: unknown) => {
      request.log.error({ err: error }, 'sign-in mail was not sent');
    });
    return reply.code(202).send();
  });

  server.post('/auth/link/redeem', RATE_LIMITED_ROUTE, async (request) =>
    redeemSignInLink(context, parseInput(redeemLinkRequestSchema, request.body)),
  );
}
