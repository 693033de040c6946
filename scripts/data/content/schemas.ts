import * as v from 'valibot';

export const idSchema = v.pipe(v.string(), v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'an id must be in kebab-case'));

export const positiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const nonEmptyTextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty('the text is empty'));

export const banglaTextSchema = v.pipe(
  nonEmptyTextSchema,
  v.check((text) => !/[0-9]/.test(text), 'Bangla text has Latin digits'),
);

export const localizedTextSchema = v.strictObject({ bn: banglaTextSchema, en: nonEmptyTextSchema });

export const aliasesSchema = v.optional(v.array(nonEmptyTextSchema), []);

export function createListSchema<Item>(itemSchema: v.GenericSchema<unknown, Item>) {
  return v.pipe(v.array(itemSchema), v.nonEmpty('the list is empty'));
}

/** Selects a schema by the key that the input has. Unlike `v.union`, it reports the nested field of an issue. */
export function createKeyedUnionSchema<Output>(schemasByKey: Record<string, v.GenericSchema<unknown, Output>>) {
  const keys = Object.keys(schemasByKey);
  return v.lazy((input): v.GenericSchema<unknown, Output> => {
    const key = Object.keys(input ?? {}).find((inputKey) => keys.includes(inputKey));
    return key ? schemasByKey[key] : v.never(`expected one of the keys ${keys.join(', ')}`);
  });
}

/** Accepts an object with exactly one key of `schemasByKey`, and outputs that key's parsed value. */
export function createSingleKeySchema<Output>(schemasByKey: Record<string, v.GenericSchema<unknown, Output>>) {
  const objectSchemas = Object.entries(schemasByKey).map(([key, valueSchema]) => [
    key,
    v.pipe(
      v.strictObject({ [key]: valueSchema }),
      v.transform((object) => object[key]),
    ),
  ]);
  return createKeyedUnionSchema<Output>(Object.fromEntries(objectSchemas));
}

export function mapSchema<Value, const Output>(
  schema: v.GenericSchema<unknown, Value>,
  convert: (value: Value) => Output,
) {
  return v.pipe(schema, v.transform(convert));
}
