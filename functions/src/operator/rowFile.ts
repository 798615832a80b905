import { readFile, stat } from 'node:fs/promises';

import type { z } from 'zod';

const MAX_FILE_BYTES = 8 * 1024 * 1024;
const MAX_REPORTED_ISSUE_COUNT = 20;

/** Describes an issue as `row 2, field positions.0.lat: cause`. Rows count from 1. */
function describeIssue({ path, message, input }: z.core.$ZodIssue): string {
  const [rowIndex, ...fieldPath] = path;
  if (typeof rowIndex !== 'number') {
    return `expected a JSON array of rows: ${message}`;
  }
  const field = fieldPath.length > 0 ? `, field ${fieldPath.join('.')}` : '';
  const isScalar = typeof input === 'number' || (typeof input === 'string' && input.length <= 40);
  return `row ${rowIndex + 1}${field}: ${message}${isScalar ? ` (found ${JSON.stringify(input)})` : ''}`;
}

async function readJson(filePath: string): Promise<unknown> {
  const stats = await stat(filePath);
  if (stats.isDirectory()) {
    throw new Error(`${filePath} is a directory, not a JSON file`);
  }
  if (stats.size > MAX_FILE_BYTES) {
    throw new Error(`${filePath} has ${stats.size} bytes; the limit is ${MAX_FILE_BYTES}`);
  }
  const bytes = await readFile(filePath);
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`${filePath} is not valid UTF-8 JSON: ${(error as Error).message}`);
  }
}

/** Reads a JSON array of rows. The error for an invalid file names the row and field of each problem. */
export async function readRowFile<Row>(filePath: string, rowsSchema: z.ZodType<Row[]>): Promise<Row[]> {
  const result = rowsSchema.safeParse(await readJson(filePath), { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const { issues } = result.error;
  const lines = issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map(describeIssue);
  const omittedCount = issues.length - lines.length;
  const omission = omittedCount > 0 ? [`and ${omittedCount} more`] : [];
  throw new Error([`${filePath} is invalid, and nothing was published:`, ...lines, ...omission].join('\n  '));
}
