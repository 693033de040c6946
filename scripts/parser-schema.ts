import * as v from 'valibot';

/** A schema that converts a string with `parseText`, and fails with `expectation` if that returns null. */
export function createParserSchema<Output>(parseText: (text: string) => Output | null, expectation: string) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const output = parseText(dataset.value);
      if (output !== null) return output;
      addIssue({ message: `"${dataset.value}" is not ${expectation}` });
      return NEVER;
    }),
  );
}
