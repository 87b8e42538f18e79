import { describe, expect, it } from 'vitest';
import {
  formatPersonName,
  normalizeUnitCell,
  splitEmailCell,
} from './cell-values.js';

describe('splitEmailCell', () => {
  it.each([
    'amy@example.com, bo@example.com',
    'amy@example.com bo@example.com',
    'amy@example.com / bo@example.com;',
    'amy@example.com and bo@example.com',
    'Home: amy@example.com, Work: bo@example.com',
    'Reed, Amy <amy@example.com>; Bo <BO@example.com>',
    'mailto:amy@example.com, bo@example.com (work)',
  ])('returns both addresses of "%s"', (cell) => {
    expect(splitEmailCell(cell)).toEqual(['amy@example.com', 'bo@example.com']);
  });

  it.each([
    'mary ann@example.com',
    'mary,ann@example.com',
    'mary:ann@example.com',
    'mary ann@example.com, Bo <bo@example.com>',
  ])('does not extract a different address from "%s"', (cell) => {
    expect(splitEmailCell(cell)).toEqual([cell]);
  });
});

describe('formatPersonName', () => {
  it.each([
    ['Reed, Amy', 'Amy Reed'],
    ['Reed, Amy & Bo', 'Amy & Bo Reed'],
    ['Bo Reed, Jr.', 'Bo Reed, Jr.'],
    ['Elm Holdings, LLC', 'Elm Holdings, LLC'],
    ['Amy Reed, Bo Diaz', 'Amy Reed, Bo Diaz'],
  ])('formats "%s" as "%s"', (cell, expectedName) => {
    expect(formatPersonName(cell)).toBe(expectedName);
  });
});

describe('normalizeUnitCell', () => {
  it.each([
    ['12.0', '12'],
    ['007', '007'],
    ['2.10', '2.10'],
    ['="007"', '007'],
  ])('formats "%s" as "%s"', (cell, expectedUnit) => {
    expect(normalizeUnitCell(cell)).toBe(expectedUnit);
  });
});
