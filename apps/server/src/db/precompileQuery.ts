import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './database.ts';

/** An SQL expression for each field of `Input`. An optional field that a call leaves undefined has none. */
export type Placeholders<Input> = { [Name in keyof Input]: RawBuilder<Exclude<Input[Name], undefined>> };

type BuildQuery<Input, Row> = (
  database: Database,
  placeholders: Placeholders<Input>,
) => { compile(database: Database): CompiledQuery<Row> };

export type PrecompiledQuery<Input, Row> = (database: Database, input: Input) => Promise<Row[]>;

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

/** Returns a query that has one variant, created on first use, for each combination of defined input fields. */
export function createQueryVariants<Input extends object, Row>(
  createVariant: (database: Database, fieldNames: (keyof Input & string)[]) => PrecompiledQuery<Input, Row>,
): PrecompiledQuery<Input, Row> {
  const variantsByFieldNames = new Map<string, PrecompiledQuery<Input, Row>>();

  return (database, input) => {
    const fieldNames = (Object.keys(input) as (keyof Input & string)[]).filter(
      (name) => input[name] !== undefined,
    );
    const key = fieldNames.join();
    const runVariant = variantsByFieldNames.get(key) ?? createVariant(database, fieldNames);
    variantsByFieldNames.set(key, runVariant);
    return runVariant(database, input);
  };
}

/**
 * Returns a function that runs the query of `buildQuery` without building and compiling it again, which takes
 * Kysely longer than running it. `buildQuery` is called once for each combination of defined input fields.
 */
export function precompileQuery<Input extends object, Row>(
  buildQuery: BuildQuery<Input, Row>,
): PrecompiledQuery<Input, Row> {
  return createQueryVariants<Input, Row>((firstDatabase, fieldNames) => {
    const placeholders = Object.fromEntries(fieldNames.map((name) => [name, sql.val(new Placeholder(name))]));
    const query = buildQuery(firstDatabase, placeholders as Placeholders<Input>).compile(firstDatabase);

    return async (database, input) => {
      const parameters = query.parameters.map((value) =>
        value instanceof Placeholder ? input[value.name as keyof Input] : value,
      );
      const { rows } = await database.executeQuery<Row>({ ...query, parameters });
      return rows;
    };
  });
}
