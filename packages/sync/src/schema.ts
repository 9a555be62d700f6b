import { groupBy } from './collections.ts';
import type { Entity } from './entity.ts';
import { memberEntity } from './member.ts';
import { memoizeOnce } from './memoize.ts';

export interface Schema {
  readonly entities: readonly Entity[];
  findEntity(name: string): Entity | undefined;
  listChildEntities(name: string): readonly Entity[];
}

function indexByName(entities: readonly Entity[]): Map<string, Entity> {
  const entitiesByName = new Map<string, Entity>();
  for (const entity of entities) {
    if (entitiesByName.has(entity.name)) throw new Error(`Duplicate entity name "${entity.name}"`);
    entitiesByName.set(entity.name, entity);
  }
  return entitiesByName;
}

/** Calls `listEntities` on first use. A query brings its own entity, so start-up loads no other module's. */
export function createSchema(listEntities: () => readonly Entity[]): Schema {
  const getEntities = memoizeOnce(() => [memberEntity, ...listEntities()]);
  const getEntitiesByName = memoizeOnce(() => indexByName(getEntities()));
  const getEntitiesByParent = memoizeOnce(() => groupBy(getEntities(), (entity) => entity.parent?.name));

  return {
    get entities() {
      return getEntities();
    },
    findEntity: (name) => getEntitiesByName().get(name),
    listChildEntities(name) {
      const children = getEntitiesByParent().get(name) ?? [];
      return getEntitiesByName().get(name)?.shareable ? [...children, memberEntity] : children;
    },
  };
}
