import { createInitialRecords } from '@all-one/domain/account';
import { schema } from '@all-one/domain/schema';
import { generateId, selectAll } from '@all-one/sync';
import { createMemoryStore } from '../../dev/memory-store.ts';

/** A new account in the in-memory store, for testing commands against the real schema. */
export async function createMemoryAccount({ currency = 'GBP', getTime = Date.now } = {}) {
  const context = { userId: 'user-a', generateId, getTime };
  const store = createMemoryStore(schema, context.userId, getTime);
  await store.transact(createInitialRecords(context, { currency, weightUnit: 'kg', distanceUnit: 'km' }));
  return {
    context,
    store,
    transact: (operations) => store.transact([operations].flat()),
    readQuery: (query) => store.query(query).getSnapshot(),
    readAll: (entity) => store.query(selectAll(entity)).getSnapshot(),
  };
}
