import { buildInviteUrl, invitePreviewType, inviteTokenType, openInviteType } from '@all-one/domain/invites';
import { type } from 'arktype';
import type { Invites } from '../invites';
import { createAuthenticatedSender } from './api-client';
import { getWebAppUrl } from './web-app-url';

const listResponseType = type({ invites: openInviteType.array() });
const creationResponseType = type({ id: 'string', token: inviteTokenType });

export function createHttpInvites(serverUrl: string, getSessionToken: () => string): Invites {
  const sendAsUser = createAuthenticatedSender(serverUrl, getSessionToken);
  return {
    async listInvites() {
      return (await sendAsUser({ method: 'GET', path: '/api/invites', responseType: listResponseType }))
        .invites;
    },
    async createInvite(spaceId) {
      const { id, token } = await sendAsUser({
        method: 'POST',
        path: '/api/invites',
        body: { spaceId },
        responseType: creationResponseType,
      });
      return { id, url: buildInviteUrl(getWebAppUrl(), token) };
    },
    async withdrawInvite(id) {
      await sendAsUser({ method: 'DELETE', path: `/api/invites/${id}` });
    },
    previewInvite: (token) =>
      sendAsUser({
        method: 'POST',
        path: '/api/invites/preview',
        body: { token },
        responseType: invitePreviewType,
      }),
    acceptInvite: (token) =>
      sendAsUser({
        method: 'POST',
        path: '/api/invites/accept',
        body: { token },
        responseType: invitePreviewType,
      }),
  };
}
