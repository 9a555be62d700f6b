import { type, type Type } from 'arktype';
import { getSpaceOwnerId } from './ids.ts';
import { memoizeOnce } from './memoize.ts';
import type { Fields, LiveRecord, RecordRef } from './record.ts';

export interface FieldIssue {
  readonly field: string;
  /** Shown to the user beside the field. */
  readonly message: string;
}

export type ValidationResult<Values> =
  { readonly values: Values; readonly issues?: undefined } | { readonly issues: readonly FieldIssue[] };

interface EntityOptions<FieldsType extends Type<object>, IndexName extends string> {
  readonly name: string;
  /**
   * A function, because building a type is slow and start-up needs few. A field added after a release
   * needs a default, and goes at the top level.
   */
  readonly fields: () => FieldsType;
  /** A child lives in its parent's space, inherits its access and is deleted with it. */
  readonly parent?: Entity;
  /** Each record is the root of its own space. With neither this nor `parent`, it is private. */
  readonly shareable?: boolean;
  /** The server handles operations itself, one per transaction, and writes the records. */
  readonly serverManaged?: boolean;
  /** Fields that `link` may set, with the entity that each refers to. A reference may dangle. */
  readonly references?: { readonly [Field in keyof FieldsType['infer']]?: Entity };
  /**
   * Lookup keys; null leaves a record out of the index. Devices persist key ranges by index name,
   * so rename an index when its function changes.
   */
  readonly indexes?: Readonly<Record<IndexName, (fields: FieldsType['infer']) => string | null>>;
  /** A rule across fields, checked once each field is valid alone. */
  readonly findIssue?: (fields: FieldsType['infer']) => FieldIssue | null;
}

export interface Entity<Output = object, Input = object, IndexName extends string = string> {
  readonly name: string;
  readonly parent: Entity | null;
  readonly shareable: boolean;
  readonly serverManaged: boolean;
  readonly fieldsType: Type<object>;
  readonly fieldNames: ReadonlySet<string>;
  readonly defaults: Fields;
  readonly references: Readonly<Record<string, Entity | undefined>>;
  readonly indexes: Readonly<Record<string, (fields: Fields) => string | null>>;
  /** Validates the declared fields of `input`, applies defaults and drops other top-level keys. */
  readonly validateFields: (input: object) => ValidationResult<Output>;
  /** Carries types only; never set. */
  readonly types?: { readonly output: Output; readonly input: Input; readonly indexName: IndexName };
}

export type FieldsOf<E extends Entity> = NonNullable<E['types']>['output'];
/** The fields of `E`, with those that have a default made optional. */
export type InputOf<E extends Entity> = NonNullable<E['types']>['input'];
export type IndexNameOf<E extends Entity> = NonNullable<E['types']>['indexName'];

export interface RowMetadata extends RecordRef {
  readonly parentId: string | null;
  readonly ownerId: string;
  readonly addedBy: string | null;
}

/** A live record as queries return it. */
export type Row<E extends Entity = Entity> = RowMetadata & Readonly<FieldsOf<E>>;

/** Runs an arktype object type on `input`, reporting each error under its top-level field. */
export function validateWith<T extends Type<object>>(
  objectType: T,
  input: unknown,
): ValidationResult<T['infer']> {
  const result = objectType(input);
  if (!(result instanceof type.errors)) return { values: result };
  return { issues: result.issues.map(({ path, message }) => ({ field: String(path[0] ?? ''), message })) };
}

const RESERVED_FIELD_NAMES = ['id', 'spaceId', 'parentId', 'ownerId', 'addedBy'];

function listFieldNames(entityName: string, properties: readonly { key: string }[]): ReadonlySet<string> {
  const fieldNames = new Set(properties.map(({ key }) => key));
  const reservedName = RESERVED_FIELD_NAMES.find((name) => fieldNames.has(name));
  if (reservedName) throw new Error(`Entity "${entityName}" declares the reserved field "${reservedName}"`);
  return fieldNames;
}

function collectDefaults(properties: readonly { key: string; default?: unknown }[]): Fields {
  return Object.fromEntries(
    properties
      .filter((property) => property.default !== undefined)
      .map((property) => [property.key, property.default]),
  );
}

export function defineEntity<FieldsType extends Type<object>, IndexName extends string = never>(
  options: EntityOptions<FieldsType, IndexName>,
): Entity<FieldsType['infer'], FieldsType['inferIn'], IndexName> {
  const getFieldsType = memoizeOnce(options.fields);
  const getFieldNames = memoizeOnce(() => listFieldNames(options.name, getFieldsType().props));
  const getDefaults = memoizeOnce(() => collectDefaults(getFieldsType().props));
  const getStrictType = memoizeOnce((): Type<object> => getFieldsType().onDeepUndeclaredKey('reject'));

  function validateFields(input: object): ValidationResult<FieldsType['infer']> {
    const fieldNames = getFieldNames();
    const declaredFields: Record<string, unknown> = {};
    for (const name of Object.keys(input))
      if (fieldNames.has(name)) declaredFields[name] = (input as Fields)[name];
    const result = validateWith(getStrictType(), declaredFields);
    const issue = result.issues ? null : options.findIssue?.(result.values);
    return issue ? { issues: [issue] } : result;
  }

  return {
    name: options.name,
    parent: options.parent ?? null,
    shareable: options.shareable ?? false,
    serverManaged: options.serverManaged ?? false,
    get fieldsType() {
      return getFieldsType();
    },
    get fieldNames() {
      return getFieldNames();
    },
    get defaults() {
      return getDefaults();
    },
    references: options.references ?? {},
    indexes: options.indexes ?? {},
    validateFields,
  };
}

export function convertToRow(entity: Entity, record: LiveRecord): Row {
  return {
    ...entity.defaults,
    ...record.fields,
    id: record.id,
    spaceId: record.spaceId,
    parentId: record.parentId,
    ownerId: getSpaceOwnerId(record.spaceId),
    addedBy: record.addedBy,
  };
}
