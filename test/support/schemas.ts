/** Builds a valid value for a valibot schema. `fieldValues` supplies values by field name, at any depth. */
export function buildSampleInput(schema, fieldValues) {
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.entries).map(([field, fieldSchema]) => [
          field,
          fieldValues[field] ?? buildSampleInput(fieldSchema, fieldValues),
        ]),
      );
    case 'array':
      return [buildSampleInput(schema.item, fieldValues)];
    case 'union':
    case 'variant':
      return buildSampleInput(schema.options[0], fieldValues);
    case 'non_nullable':
      return buildSampleInput(schema.wrapped.wrapped, fieldValues);
    case 'picklist':
      return schema.options[0];
    case 'literal':
      return schema.literal;
    case 'string':
      return 'Sample';
    case 'number':
      return 1;
    case 'boolean':
      return true;
    case 'nullable':
    case 'nullish':
      return null;
    case 'optional':
      return undefined;
    default:
      throw new Error(`buildSampleInput does not support schema type "${schema.type}".`);
  }
}

const listActions = (schema) => (schema.pipe ? schema.pipe.flatMap(listActions) : [schema]);

const isBoundedPattern = ({ source }) => /^\^.*\$$/.test(source) && !/[^\\][*+]|,\}/.test(source);

const hasSizeLimit = (schema) =>
  listActions(schema).some(
    ({ type, requirement }) =>
      ['max_length', 'length', 'max_entries', 'iso_timestamp'].includes(type) ||
      (type === 'regex' && isBoundedPattern(requirement)),
  );

/** A check on the serialized length bounds every nested value too. */
const hasSerializedSizeLimit = (schema) =>
  listActions(schema).some(({ type, message }) => type === 'check' && /too long/.test(message));

function listChildSchemas(schema) {
  if (schema.entries) return Object.entries(schema.entries);
  if (schema.type === 'union' || schema.type === 'variant') return Object.entries(schema.options);
  return ['wrapped', 'item', 'key', 'value']
    .filter((name) => schema[name])
    .map((name) => [name, schema[name]]);
}

const VARIABLE_SIZE_TYPES = ['string', 'array', 'record', 'loose_object', 'any', 'unknown', 'custom', 'lazy'];

/** Returns the path of each string, array or record in `schema` that has no maximum size. */
export function findUnboundedFields(schema, path) {
  if (hasSerializedSizeLimit(schema)) return [];
  const isUnbounded = VARIABLE_SIZE_TYPES.includes(schema.type) && !hasSizeLimit(schema);
  const nestedPaths = listChildSchemas(schema).flatMap(([name, child]) =>
    findUnboundedFields(child, `${path}.${name}`),
  );
  return isUnbounded ? [path, ...nestedPaths] : nestedPaths;
}
