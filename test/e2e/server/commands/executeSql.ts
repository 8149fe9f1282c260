import { executeSql } from '../../../../server/scripts/databaseAdministration.js';
import { loadTestConfig } from './testConfig';

// Takes a statement and the JSON of its values, and prints the JSON of its rows.
const [sql, valuesJson] = process.argv.slice(2);
const values = JSON.parse(valuesJson) as unknown[];
console.log(JSON.stringify(await executeSql(loadTestConfig().databaseUrl, sql, values)));
