import { groupBy } from './collections.ts';
import type { Entity } from './entity.ts';
import { memberEntity } from './member.ts';

export interface Schema {
  readonly entities: readonly Entity[];
  findEntity(name: string): Entity | undefined;
  listChildEntities(name: string): readonly Entity[];
}

const RESERVED_FIELD_NAMES = ['id', 'spaceId', 'parentId', 'ownerId', 'addedBy'];

export function createSchema(declaredEntities: readonly Entity[]): Schema {
  const entities = [memberEntity, ...declaredEntities];
  const entitiesByName = new Map<string, Entity>();
  for (const entity of entities) {
    if (entitiesByName.has(entity.name)) throw new Error(`Duplicate entity name "${entity.name}"`);
    const reservedName = RESERVED_FIELD_NAMES.find((name) => entity.fieldNames.has(name));
    if (reservedName)
      throw new Error(`Entity "${entity.name}" declares the reserved field "${reservedName}"`);
    entitiesByName.set(entity.name, entity);
  }
  const entitiesByParent = groupBy(entities, (entity) => entity.parent?.name);

  return {
    entities,
    findEntity: (name) => entitiesByName.get(name),
    listChildEntities(name) {
      const children = entitiesByParent.get(name) ?? [];
      return entitiesByName.get(name)?.shareable ? [...children, memberEntity] : children;
    },
  };
}
