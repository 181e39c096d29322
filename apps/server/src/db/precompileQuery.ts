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

/**
 * Returns a function that runs the query of `buildQuery` without building and compiling it again, which takes
 * Kysely longer than running it. `buildQuery` is called once for each combination of defined input fields.
 */
export function precompileQuery<Input extends object, Row>(
  buildQuery: BuildQuery<Input, Row>,
): PrecompiledQuery<Input, Row> {
  const queriesByFieldNames = new Map<string, CompiledQuery<Row>>();

  function compileQuery(database: Database, fieldNames: string[]): CompiledQuery<Row> {
    const placeholders = Object.fromEntries(fieldNames.map((name) => [name, sql.val(new Placeholder(name))]));
    const query = buildQuery(database, placeholders as Placeholders<Input>).compile(database);
    queriesByFieldNames.set(fieldNames.join(), query);
    return query;
  }

  return async (database, input) => {
    const values = input as Record<string, unknown>;
    const fieldNames = Object.keys(values).filter((name) => values[name] !== undefined);
    const query = queriesByFieldNames.get(fieldNames.join()) ?? compileQuery(database, fieldNames);
    const parameters = query.parameters.map((value) =>
      value instanceof Placeholder ? values[value.name] : value,
    );
    const { rows } = await database.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
