import * as v from 'valibot';

type FieldSchemas = Record<string, v.GenericSchema>;
type Fields<Schemas extends FieldSchemas> = {
  [Name in keyof Schemas]?: v.InferOutput<Schemas[Name]>;
};

/** Reads one stored value. An invalid field or record is left out, and the rest is kept. */
export type JsonReader = {
  readFields<Schemas extends FieldSchemas>(schemas: Schemas): Fields<Schemas>;
  readList<Item>(schema: v.GenericSchema<unknown, Item>): Item[];
};

const objectJsonSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.check(value => !Array.isArray(value)),
  v.record(v.string(), v.unknown()),
);
const listJsonSchema = v.pipe(v.string(), v.parseJson(), v.array(v.unknown()));

/** json is null for a key that was never written, which is not an error. */
export const createJsonReader = (
  json: string | null,
  reportInvalidData: () => void,
): JsonReader => {
  const parseOrReport = <Output>(
    schema: v.GenericSchema<unknown, Output>,
    input: unknown,
  ): Output | undefined => {
    const result = v.safeParse(schema, input);
    if (result.success) {
      return result.output;
    }
    reportInvalidData();
    return undefined;
  };

  return {
    readFields: <Schemas extends FieldSchemas>(schemas: Schemas) => {
      const stored = parseOrReport(objectJsonSchema, json ?? '{}') ?? {};
      const validEntries = Object.entries(schemas)
        .filter(([name]) => name in stored)
        .map(([name, schema]) => [name, parseOrReport(schema, stored[name])])
        .filter(([, value]) => value !== undefined);
      return Object.fromEntries(validEntries) as Fields<Schemas>;
    },
    readList: schema =>
      (parseOrReport(listJsonSchema, json ?? '[]') ?? [])
        .map(item => parseOrReport(schema, item))
        .filter(item => item !== undefined),
  };
};
