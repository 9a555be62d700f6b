import { buildInviteUrl, invitePreviewType } from '@all-one/domain/invites';
import type { Invites } from '../invites';
import { createAuthenticatedSender } from './api-client';
import { createdInviteType, inviteListType } from './response-types';
import { getWebAppUrl } from './web-app-url';

export function createHttpInvites(serverUrl: string, getSessionToken: () => string): Invites {
  const sendAsUser = createAuthenticatedSender(serverUrl, getSessionToken);
  return {
    async listInvites() {
      return (await sendAsUser({ method: 'GET', path: '/api/invites', responseType: inviteListType }))
        .invites;
    },
    async createInvite(spaceId) {
      const { id, token } = await sendAsUser({
        method: 'POST',
        path: '/api/invites',
        body: { spaceId },
        responseType: createdInviteType,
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
