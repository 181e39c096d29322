import { z } from 'zod';

/** Returns a serializer that validates a response and drops the fields that `schema` does not name. */
export function compileSerializer({ schema }: { schema: z.ZodType }): (response: unknown) => string {
  // The type provider's serializer calls `z.encode`, which has no compiled form.
  const compiledSchema = z.compile(schema);
  return (response) => JSON.stringify(compiledSchema.parse(response));
}
