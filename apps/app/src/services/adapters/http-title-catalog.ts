import { titleDetailType, titleSummaryType, type TitleCatalog } from '@all-one/domain/titles';
import { type } from 'arktype';
import { createAuthenticatedSender } from './api-client';

const searchResponseType = type({ titles: titleSummaryType.array() });
const detailResponseType = type({ title: titleDetailType.or('null') });

export function createHttpTitleCatalog(serverUrl: string, getToken: () => string): TitleCatalog {
  const sendAsUser = createAuthenticatedSender(serverUrl, getToken);
  return {
    async search(query, kind) {
      const path = `/api/titles?query=${encodeURIComponent(query)}${kind ? `&type=${kind}` : ''}`;
      return (await sendAsUser({ method: 'GET', path, responseType: searchResponseType })).titles;
    },
    async detail(externalId) {
      const path = `/api/titles/${encodeURIComponent(externalId)}`;
      return (await sendAsUser({ method: 'GET', path, responseType: detailResponseType })).title;
    },
  };
}
