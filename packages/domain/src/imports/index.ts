import { defineEntity } from '@all-one/sync';
import { type } from 'arktype';

/** What the user chose when they last imported a bank file. Its id is a hash of that file's headings. */
export const importLayoutEntity = defineEntity({
  name: 'importLayout',
  fields: type({
    answers: type({ name: 'string <= 200', value: 'string <= 200' }).array().atMostLength(100),
  }),
});
