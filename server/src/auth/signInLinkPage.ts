import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { renderButton, renderDocument, renderParagraph } from '../mail/htmlLayout';
import { TOKEN_PATTERN } from './tokens';

export const SIGN_IN_LINK_PATH = '/sign-in-link';

// The pattern admits no character that HTML or a URL would need escaped.
const querySchema = v.object({ token: v.pipe(v.string(), v.regex(TOKEN_PATTERN)) });

const INCOMPLETE_LINK_PAGE = renderDocument('This link is incomplete', [
  renderParagraph('Open Throwline and type the six-digit code from the email instead.'),
]);

function renderOpenAppPage(appUrl: string): string {
  return renderDocument('Finish signing in', [
    renderParagraph('If Throwline doesn’t open by itself, tap the button.'),
    renderButton('Open Throwline', appUrl),
    renderParagraph('Not on your phone? Type the six-digit code from the email into the app.'),
  ]);
}

/** Mail scanners open links, so the page only passes the token to the app and redeems nothing. */
export function registerSignInLinkPage(server: FastifyInstance): void {
  server.get(SIGN_IN_LINK_PATH, async (request, reply) => {
    reply.type('text/html; charset=utf-8');
    if (!v.is(querySchema, request.query)) return reply.code(400).send(INCOMPLETE_LINK_PAGE);

    const appUrl = `throwline://sign-in-link?token=${request.query.token}`;
    return reply.header('Refresh', `0; url=${appUrl}`).send(renderOpenAppPage(appUrl));
  });
}
