import {
  createRecord,
  deleteRecord,
  editRecord,
  eraseRecord,
  linkRecord,
  restoreRecord,
} from '@all-one/sync';

/** Tried against every field. A field that accepts none of them needs one more here. */
const EXAMPLE_VALUES = [
  'Example',
  'other-example',
  '2027-01-05',
  '2027-02-10',
  '2027-01',
  '2027',
  '09:30',
  'GBP',
  'Europe/London',
  'FREQ=WEEKLY',
  'a0',
  'a1',
  1,
  3,
  100,
];

/** By entity name: fields that a rule across fields constrains, so that their first examples do not fit. */
const FIELD_OVERRIDES = {};

const MAX_OBJECT_EXAMPLES = 3;

function listObjectExamples(objectType) {
  const examplesByKey = objectType.props.map(({ key, value }) => [key, listExamples(value)]);
  return Array.from({ length: MAX_OBJECT_EXAMPLES }, (_, index) =>
    Object.fromEntries(examplesByKey.map(([key, examples]) => [key, examples[index % examples.length]])),
  );
}

function listBranchCandidates(branchType) {
  const { json } = branchType;
  if (json.unit !== undefined) return [json.unit];
  if (json.sequence) return [...EXAMPLE_VALUES.map((value) => [value]), []];
  if (json.required || json.optional) return listObjectExamples(branchType);
  return [...EXAMPLE_VALUES, {}];
}

/** Returns values that the arktype `valueType` accepts, with null last. */
function listExamples(valueType) {
  return valueType
    .distribute(listBranchCandidates)
    .flat()
    .filter((value) => valueType.allows(value))
    .sort((left, right) => Number(left === null) - Number(right === null));
}

const examplesByEntity = new Map();

/** Returns valid values by field name, derived from the entity's declaration. */
export function getFieldExamples(entity) {
  if (!examplesByEntity.has(entity)) {
    const entries = entity.fieldsType.props.map(({ key, value }) => [key, listExamples(value)]);
    const [uncoveredName] = entries.find(([, examples]) => examples.length === 0) ?? [];
    if (uncoveredName) {
      throw new Error(
        `No example is valid for ${entity.name}.${uncoveredName}: add one to EXAMPLE_VALUES in ${import.meta.filename}`,
      );
    }
    examplesByEntity.set(entity, new Map(entries));
  }
  return examplesByEntity.get(entity);
}

/** Returns a value for every field of `entity`. */
export function buildValidFields(entity) {
  const firstExamples = [...getFieldExamples(entity)].map(([name, [example]]) => [name, example]);
  const fields = { ...Object.fromEntries(firstExamples), ...FIELD_OVERRIDES[entity.name] };
  const { issues } = entity.validateFields(fields);
  if (issues) {
    throw new Error(
      `Example of ${entity.name}.${issues[0].field} breaks a rule: add a value to FIELD_OVERRIDES in ${import.meta.filename}`,
    );
  }
  return fields;
}

/** Returns the operations that create a record of `entity`, last, after new ancestors for it. */
export function buildRecordWithAncestors(context, entity) {
  const ancestors = entity.parent ? buildRecordWithAncestors(context, entity.parent) : [];
  return [
    ...ancestors,
    createRecord(context, entity, buildValidFields(entity), { parent: ancestors.at(-1) }),
  ];
}

/** Returns a valid transaction with every kind of operation on a new record, which ends up live. */
export function buildEveryKindOfOperation(context, entity) {
  const creations = buildRecordWithAncestors(context, entity);
  const record = creations.at(-1);
  return [
    ...creations,
    editRecord(entity, record, record.fields),
    ...Object.keys(entity.references).map((field) => linkRecord(entity, record, field, record.fields[field])),
    deleteRecord(entity, record, { condition: record.fields }),
    restoreRecord(entity, record),
    eraseRecord(entity, record),
  ];
}
