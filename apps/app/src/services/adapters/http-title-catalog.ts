import type { TitleCatalog } from '@all-one/domain/titles';
import { createAuthenticatedSender } from './api-client';
import { titleLookupType, titleSearchType } from './response-types';

export function createHttpTitleCatalog(serverUrl: string, getToken: () => string): TitleCatalog {
  const sendAsUser = createAuthenticatedSender(serverUrl, getToken);
  return {
    async search(query, kind) {
      const path = `/api/titles?query=${encodeURIComponent(query)}${kind ? `&type=${kind}` : ''}`;
      return (await sendAsUser({ method: 'GET', path, responseType: titleSearchType })).titles;
    },
    async detail(externalId) {
      const path = `/api/titles/${encodeURIComponent(externalId)}`;
      return (await sendAsUser({ method: 'GET', path, responseType: titleLookupType })).title;
    },
  };
}
