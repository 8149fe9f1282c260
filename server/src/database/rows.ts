import type { QueryResult, QueryResultRow } from 'pg';

/** Returns the row of a query that always gives one, such as an aggregate. */
export function getOnlyRow<Row extends QueryResultRow>({ rows: [row] }: QueryResult<Row>): Row {
  if (!row) {
    throw new Error('The query returned no row');
  }
  return row;
}
