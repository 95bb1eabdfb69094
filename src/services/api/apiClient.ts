import * as v from 'valibot';

import {
  accountResponseSchema,
  redeemLinkResponseSchema,
  sessionResponseSchema,
  type AccountResponse,
  type LoginRequest,
  type RedeemLinkRequest,
  type RedeemLinkResponse,
  type Session,
  type SetPasswordRequest,
  type SignUpRequest,
} from '../../domain/api/accountSchemas';
import {
  pullResponseSchema,
  pushRejectionSchema,
  pushResponseSchema,
  TEAM_ID_HEADER,
  type PullResponse,
  type PushRejection,
  type PushRequest,
  type PushResponse,
} from '../../domain/api/syncSchemas';
import {
  inviteCodeResponseSchema,
  membershipResponseSchema,
  type CreateTeamRequest,
  type JoinTeamRequest,
  type MembershipResponse,
} from '../../domain/api/teamSchemas';
import { isJpeg } from '../../domain/jpeg';
import { parseEmptyResponse, parseJsonResponse, type ApiResult } from './apiResult';
import type { HttpRequest, HttpResponse, HttpTransport } from './httpTransport';

// A photo is up to 2 MB, which a weak signal cannot carry within the default timeout.
const PHOTO_TIMEOUT_MS = 120_000;

export type Credentials = Pick<Session, 'token' | 'teamId'>;
type Call<Data> = Promise<ApiResult<Data>>;
type JpegBytes = Uint8Array<ArrayBuffer>;

/** One method per route. No method rejects because of the network or the server. */
export interface ApiClient {
  signUp: (body: SignUpRequest) => Call<Session>;
  logIn: (body: LoginRequest) => Call<Session>;
  requestSignInLink: (email: string) => Call<null>;
  redeemSignInLink: (body: RedeemLinkRequest) => Call<RedeemLinkResponse>;
  logOut: (credentials: Credentials) => Call<null>;
  getAccount: (credentials: Credentials) => Call<AccountResponse>;
  setPassword: (credentials: Credentials, body: SetPasswordRequest) => Call<null>;
  deleteAccount: (credentials: Credentials) => Call<null>;
  createTeam: (credentials: Credentials, body: CreateTeamRequest) => Call<MembershipResponse>;
  joinTeam: (credentials: Credentials, body: JoinTeamRequest) => Call<MembershipResponse>;
  replaceInviteCode: (credentials: Credentials) => Call<{ inviteCode: string }>;
  transferOwnership: (credentials: Credentials, memberId: string) => Call<null>;
  removeMember: (credentials: Credentials, memberId: string) => Call<null>;
  pullChanges: (credentials: Credentials, since: number) => Call<PullResponse>;
  /** A push in which the server rejected one mutation is `ok`, with a `PushRejection`. */
  pushMutations: (
    credentials: Credentials,
    body: PushRequest,
  ) => Call<PushResponse | PushRejection>;
  uploadPhoto: (credentials: Credentials, photoId: string, jpegBytes: JpegBytes) => Call<null>;
  /** The data is null when the photo has not been uploaded. */
  downloadPhoto: (credentials: Credentials, photoId: string) => Call<JpegBytes | null>;
}

function parsePhotoResponse(response: HttpResponse | null): ApiResult<JpegBytes | null> {
  if (response?.status === 404) return { kind: 'ok', data: null };
  if (response?.status === 200 && response.body instanceof Uint8Array && isJpeg(response.body)) {
    return { kind: 'ok', data: new Uint8Array(response.body) };
  }
  return { kind: 'unreachable' };
}

export function createApiClient(sendRequest: HttpTransport): ApiClient {
  function sendPublicRequest(path: string, body: unknown): Promise<HttpResponse | null> {
    return sendRequest({ method: 'POST', path, body });
  }

  function sendAuthRequest(
    { token, teamId }: Credentials,
    method: HttpRequest['method'],
    path: string,
    options: Partial<HttpRequest> = {},
  ): Promise<HttpResponse | null> {
    const headers = {
      ...options.headers,
      Authorization: `Bearer ${token}`,
      ...(teamId !== null && { [TEAM_ID_HEADER]: teamId }),
    };
    return sendRequest({ ...options, method, path, headers });
  }

  return {
    async signUp(body) {
      const response = await sendPublicRequest('/auth/signup', body);
      return parseJsonResponse(response, sessionResponseSchema);
    },
    async logIn(body) {
      return parseJsonResponse(await sendPublicRequest('/auth/login', body), sessionResponseSchema);
    },
    async requestSignInLink(email) {
      return parseEmptyResponse(await sendPublicRequest('/auth/link', { email }));
    },
    async redeemSignInLink(body) {
      const response = await sendPublicRequest('/auth/link/redeem', body);
      return parseJsonResponse(response, redeemLinkResponseSchema);
    },
    async logOut(credentials) {
      return parseEmptyResponse(await sendAuthRequest(credentials, 'POST', '/auth/logout'));
    },
    async getAccount(credentials) {
      return parseJsonResponse(
        await sendAuthRequest(credentials, 'GET', '/account'),
        accountResponseSchema,
      );
    },
    async setPassword(credentials, body) {
      return parseEmptyResponse(
        await sendAuthRequest(credentials, 'PUT', '/account/password', { body }),
      );
    },
    async deleteAccount(credentials) {
      return parseEmptyResponse(await sendAuthRequest(credentials, 'DELETE', '/account'));
    },
    async createTeam(credentials, body) {
      const response = await sendAuthRequest(credentials, 'POST', '/teams', { body });
      return parseJsonResponse(response, membershipResponseSchema);
    },
    async joinTeam(credentials, body) {
      const response = await sendAuthRequest(credentials, 'POST', '/teams/join', { body });
      return parseJsonResponse(response, membershipResponseSchema);
    },
    async replaceInviteCode(credentials) {
      const response = await sendAuthRequest(credentials, 'POST', '/teams/invite-code');
      return parseJsonResponse(response, inviteCodeResponseSchema);
    },
    async transferOwnership(credentials, memberId) {
      const body = { memberId };
      return parseEmptyResponse(
        await sendAuthRequest(credentials, 'PUT', '/teams/owner', { body }),
      );
    },
    async removeMember(credentials, memberId) {
      return parseEmptyResponse(
        await sendAuthRequest(credentials, 'DELETE', `/members/${memberId}`),
      );
    },
    async pullChanges(credentials, since) {
      const response = await sendAuthRequest(credentials, 'GET', `/sync?since=${since}`);
      return parseJsonResponse(response, pullResponseSchema);
    },
    async pushMutations(credentials, body) {
      const response = await sendAuthRequest(credentials, 'POST', '/sync', { body });
      const rejection = v.safeParse(pushRejectionSchema, response?.body);
      if (rejection.success) return { kind: 'ok', data: rejection.output };
      return parseJsonResponse(response, pushResponseSchema);
    },
    async uploadPhoto(credentials, photoId, jpegBytes) {
      const response = await sendAuthRequest(credentials, 'PUT', `/photos/${photoId}`, {
        headers: { 'Content-Type': 'image/jpeg' },
        // A copy, because `jpegBytes` may be a view of a larger buffer.
        body: new Uint8Array(jpegBytes).buffer,
        timeoutMs: PHOTO_TIMEOUT_MS,
      });
      return parseEmptyResponse(response);
    },
    async downloadPhoto(credentials, photoId) {
      const response = await sendAuthRequest(credentials, 'GET', `/photos/${photoId}`, {
        responseType: 'arraybuffer',
        timeoutMs: PHOTO_TIMEOUT_MS,
      });
      return parsePhotoResponse(response);
    },
  };
}
