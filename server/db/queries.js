import { memoize } from 'es-toolkit/function';
import { camelCase } from 'es-toolkit/string';

const getPropertyName = memoize(camelCase);

/**
 * Query methods over a pg pool or client. Rows come back with camelCase keys.
 * `statementName` makes a prepared statement: use it on hot paths whose SQL text is constant.
 */
export function createQueryMethods(connection) {
  function runQuery(query, statementName) {
    const { text, values } = query;
    return connection.query({ name: statementName, text, values, rowMode: 'array' });
  }

  async function findAll(query, statementName) {
    const { fields, rows } = await runQuery(query, statementName);
    const propertyNames = fields.map((field) => getPropertyName(field.name));
    return rows.map((row) => {
      const record = {};
      for (let index = 0; index < row.length; index++) record[propertyNames[index]] = row[index];
      return record;
    });
  }

  /** Returns the first row, or undefined. */
  async function findOne(query, statementName) {
    const [record] = await findAll(query, statementName);
    return record;
  }

  /** Returns the first column of every row. */
  async function findValues(query, statementName) {
    const { rows } = await runQuery(query, statementName);
    return rows.map((row) => row[0]);
  }

  async function hasRows(query, statementName) {
    return (await execute(query, statementName)) > 0;
  }

  /** Returns the number of affected rows. */
  async function execute(query, statementName) {
    const { rowCount } = await runQuery(query, statementName);
    return rowCount;
  }

  return { findAll, findOne, findValues, hasRows, execute };
}
