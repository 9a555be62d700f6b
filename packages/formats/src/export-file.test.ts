import { expect, test } from 'vitest';
import { buildExportFile } from './export-file.ts';

test.each([
  ['Work [2027] {draft}^2', 'Work-2027-draft-2'],
  ['a/../b', 'a-b'],
  ['Café 家族', 'Café-家族'],
])('the title %s gives the file name %s', (title, expectedName) => {
  expect(buildExportFile(title, '2027-01-13', 'ics', []).name).toBe(`${expectedName}-2027-01-13.ics`);
});
