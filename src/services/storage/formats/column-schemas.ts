import { z } from 'zod';

// A schema for each element would cost a phone tens of milliseconds for one file.

export const numberColumnSchema = z.custom<number[]>(
  (column) => Array.isArray(column) && column.every(Number.isFinite),
);

export const nullableNumberColumnSchema = z.custom<(number | null)[]>(
  (column) =>
    Array.isArray(column) && column.every((value) => value === null || typeof value === 'number'),
);

export function haveEqualLengths(columns: Record<string, unknown[]>): boolean {
  return new Set(Object.values(columns).map((column) => column.length)).size === 1;
}
