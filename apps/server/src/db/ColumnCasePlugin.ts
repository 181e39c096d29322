import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/** A `CamelCasePlugin` that converts the column names once for all rows, and leaves JSON values as they are. */
export class ColumnCasePlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({ name, key: this.camelCase(name) }));
    // V8 stores an object in a slow hash table once many computed keys have been added to it, but not a copy.
    const emptyRow: UnknownRow = Object.fromEntries(columns.map(({ key }) => [key, null]));

    const rows = result.rows.map((row) => {
      const convertedRow = { ...emptyRow };
      for (const { name, key } of columns) convertedRow[key] = row[name];
      return convertedRow;
    });
    return { ...result, rows };
  }
}
