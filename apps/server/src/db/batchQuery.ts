import { sql, type Expression } from 'kysely';
import { batchCalls } from './batchCalls.ts';
import type { Database } from './database.ts';
import {
  createQueryVariants,
  precompileQuery,
  type Placeholders,
  type PrecompiledQuery,
} from './precompileQuery.ts';

/** A batch runs on one connection, so larger ones would leave the others idle. */
const MAX_BATCH_SIZE = 8;

export type SqlTypes<Input> = Record<keyof Input, 'text' | 'timestamptz'>;

/**
 * Like `precompileQuery`, for a select that is so frequent that concurrent calls should share a round trip.
 * PostgreSQL runs it once for each call, as a lateral subquery whose placeholders are the columns of the inputs.
 */
export function batchQuery<Input extends object, Row>(
  sqlTypes: SqlTypes<NoInfer<Input>>,
  buildQuery: (database: Database, placeholders: Placeholders<Input>) => Expression<Row>,
): PrecompiledQuery<Input, Row> {
  return createQueryVariants<Input, Row>((_database, fieldNames) => {
    const placeholders = Object.fromEntries(fieldNames.map((name) => [name, sql.raw(`inputs."${name}"`)]));
    const columns = sql.raw(fieldNames.map((name) => `"${name}" ${sqlTypes[name]}`).join());
    const queryRows = precompileQuery(
      // Without the limit, the planner would assume 100 inputs.
      (database, { inputs }: Placeholders<{ inputs: string }>) => sql<Row & { inputIndex: number }>`
        select input_index, results.*
        from (
          select *, row_number() over () - 1 as input_index from json_to_recordset(${inputs}) as records (${columns})
          limit ${sql.lit(MAX_BATCH_SIZE)}
        ) as inputs,
        lateral ${buildQuery(database, placeholders as Placeholders<Input>)} as results
      `,
    );

    return batchCalls(async (database, inputs: readonly Input[]) => {
      const rows = await queryRows(database, { inputs: JSON.stringify(inputs) });
      return inputs.map((_input, index) => rows.filter((row) => row.inputIndex === index));
    }, MAX_BATCH_SIZE);
  });
}
