import { titleDetailType, titleSummaryType, type TitleCatalog } from '@all-one/domain/titles';
import { type } from 'arktype';
import { sendApiRequest } from './api-client';

const searchResponseType = type({ titles: titleSummaryType.array() });
const detailResponseType = type({ title: titleDetailType.or('null') });

export function createHttpTitleCatalog(serverUrl: string, getToken: () => string): TitleCatalog {
  return {
    async search(query, kind) {
      const path = `/api/titles?query=${encodeURIComponent(query)}${kind ? `&type=${kind}` : ''}`;
      const { body } = await sendApiRequest(serverUrl, {
        method: 'GET',
        path,
        token: getToken(),
        responseType: searchResponseType,
      });
      return body.titles;
    },
    async detail(externalId) {
      const path = `/api/titles/${encodeURIComponent(externalId)}`;
      const { body } = await sendApiRequest(serverUrl, {
        method: 'GET',
        path,
        token: getToken(),
        responseType: detailResponseType,
      });
      return body.title;
    },
  };
}
