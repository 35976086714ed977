import { expect, test } from 'vitest';
import { findChartProblem } from './chart-problems';

test.each([
  ['[G Sing', 'unclosedBracket'],
  ['[[G]]Sing', 'unclosedBracket'],
  ['G]Sing', 'unopenedBracket'],
  ['[ ]Sing', 'emptyBracket'],
  ['{chorus', 'incompleteMarker'],
  ['பல்லவி}', 'incompleteMarker'],
  ['{}', 'incompleteMarker'],
])('"%s" is reported as %s, with its line', (line, code) => {
  expect(findChartProblem(`{verse 1}\r\n\r\n${line}`)).toEqual({
    code,
    lineNumber: 3,
    lineText: line,
  });
});

test.each(['[N.C.]Sing [x2]', '{Sing to the Lord\nall day} 2'])('"%s" has no problem', (body) => {
  expect(findChartProblem(body)).toBeNull();
});
