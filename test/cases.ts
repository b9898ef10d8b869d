import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The rows of a table of worked values in test/cases, keyed by its header. */
export function cases(name) {
  const text = readFileSync(join(__dirname, 'cases', `${name}.tsv`), 'utf8');
  const [header, ...rows] = text
    .split(/\r?\n/)
    .filter(Boolean)
    .map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(header.map((column, index) => [column, row[index]])));
}
