import { buildInviteUrl, invitePreviewType, inviteTokenType, openInviteType } from '@all-one/domain/invites';
import { type, type Type } from 'arktype';
import type { Invites } from '../invites';
import { sendApiRequest, type ApiRequest } from './api-client';
import { getWebAppUrl } from './web-app-url';

const listResponseType = type({ invites: openInviteType.array() });
const creationResponseType = type({ id: 'string', token: inviteTokenType });

export function createHttpInvites(serverUrl: string, getSessionToken: () => string): Invites {
  async function sendRequest<ResponseType extends Type>(
    request: ApiRequest<ResponseType>,
  ): Promise<ResponseType['infer']> {
    return (await sendApiRequest(serverUrl, { ...request, token: getSessionToken() })).body;
  }

  return {
    async listInvites() {
      return (await sendRequest({ method: 'GET', path: '/api/invites', responseType: listResponseType }))
        .invites;
    },
    async createInvite(spaceId) {
      const { id, token } = await sendRequest({
        method: 'POST',
        path: '/api/invites',
        body: { spaceId },
        responseType: creationResponseType,
      });
      return { id, url: buildInviteUrl(getWebAppUrl(), token) };
    },
    async withdrawInvite(id) {
      await sendRequest({ method: 'DELETE', path: `/api/invites/${id}` });
    },
    previewInvite: (token) =>
      sendRequest({
        method: 'POST',
        path: '/api/invites/preview',
        body: { token },
        responseType: invitePreviewType,
      }),
    acceptInvite: (token) =>
      sendRequest({
        method: 'POST',
        path: '/api/invites/accept',
        body: { token },
        responseType: invitePreviewType,
      }),
  };
}
