import { convertToDetail } from '@all-one/domain/titles';
import { addTitles, addWatchList } from '@all-one/domain/watch';
import { getPosterUrl } from '@all-one/server/titles/title-table';
import { STARTER_TITLES } from '../../dev/titles/starter-titles.ts';

/** A starter title's detail, as the server gives it. */
export function getStarterDetail(name) {
  const record = STARTER_TITLES.find(({ title }) => title === name);
  return convertToDetail(record, getPosterUrl(record.externalId));
}

/** Stores a list of the named starter titles on a device or memory account, and returns its `RecordRef`. */
export async function seedWatchList(client, names = []) {
  const operations = addWatchList(client.context, 'Films');
  const [list] = operations;
  await client.transact([...operations, ...addTitles(client.context, list, [], names.map(getStarterDetail))]);
  return list;
}
