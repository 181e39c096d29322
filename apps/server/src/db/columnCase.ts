// Columns are in snake case in PostgreSQL, and in camel case in TypeScript.
import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';
import type pg from 'pg';

/** Converts the identifiers of queries only. The inherited conversion of results would copy each row and JSON value. */
class ColumnCasePlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    return result;
  }

  /** Makes the protected method public. */
  override camelCase(name: string): string {
    return super.camelCase(name);
  }
}

export const columnCasePlugin = new ColumnCasePlugin();

/** The result of several statements, such as a migration's, has no `fields` or `rows`. */
export function toCamelCaseRows({
  fields = [],
  rows = [],
}: Partial<pg.QueryArrayResult<unknown[]>>): UnknownRow[] {
  const keys = fields.map((field) => columnCasePlugin.camelCase(field.name));
  // V8 stores an object in a slow hash table once many computed keys have been added to it, but not a copy.
  const emptyRow: UnknownRow = Object.fromEntries(keys.map((key) => [key, null]));

  return rows.map((values) => {
    const row = { ...emptyRow };
    keys.forEach((key, index) => (row[key] = values[index]));
    return row;
  });
}
