import { type } from 'arktype';
import { expect, test, vi } from 'vitest';
import { defineEntity } from './entity.ts';
import { createSchema } from './schema.ts';

test('a schema lists its entities only once one is looked up', () => {
  const listEntities = vi.fn(() => []);
  const schema = createSchema(listEntities);
  expect(listEntities).not.toHaveBeenCalled();
  schema.findEntity('example');
  expect(listEntities).toHaveBeenCalledOnce();
});

test('looking an entity up does not build its type', () => {
  const fields = vi.fn(() => type({ name: 'string' }));
  const entity = defineEntity({ name: 'example', fields });
  expect(createSchema(() => [entity]).findEntity('example')).toBe(entity);
  expect(fields).not.toHaveBeenCalled();
});

test('an entity that declares a reserved field cannot be written', () => {
  const entity = defineEntity({ name: 'example', fields: () => type({ ownerId: 'string' }) });
  expect(() => entity.validateFields({ ownerId: 'a' })).toThrow('reserved field "ownerId"');
});
