import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { z } from 'zod';
import { OperatorError } from '../operator-error.js';

/** A line's indentation, list marker and key, up to its value. */
const LINE_PREFIX_PATTERN = /^[- \u00a0]*(?:[\w-]+:[ \u00a0]*)?/gm;

/**
 * Reads a YAML file, or a JSON file (a subset of YAML), and validates it.
 * Throws an OperatorError with one `<path>: <field>: <problem>` line per problem.
 */
export async function readYamlFile<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const result = schema.safeParse(await parseYamlFile(path), {
    error: issue => getMissingValueMessage(issue.input, issue.path),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue =>
      [path, z.core.toDotPath(issue.path), issue.message]
        .filter(Boolean)
        .join(': '),
    );
    throw new OperatorError(lines.join('\n'));
  }
  return result.data;
}

async function parseYamlFile(path: string): Promise<unknown> {
  try {
    // TextDecoder drops a byte order mark and rejects other encodings.
    const decoder = new TextDecoder('utf-8', { fatal: true });
    return parse(normalizeWhitespace(decoder.decode(await readFile(path))));
  } catch (error) {
    const [summary = ''] = (error as Error).message.split('\n');
    throw new OperatorError(`${path}: ${summary.replace(/:$/, '')}`, {
      cause: error,
    });
  }
}

/** The parser reads a lone CR and a no-break space as content, not as separators. Values keep their no-break spaces. */
function normalizeWhitespace(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(LINE_PREFIX_PATTERN, prefix => prefix.replaceAll('\u00a0', ' '));
}

/** YAML reads a key without a value, and an empty file, as null. */
function getMissingValueMessage(
  input: unknown,
  fieldPath: PropertyKey[] = [],
): string | undefined {
  if (input !== undefined && input !== null) {
    return undefined;
  }
  return fieldPath.length > 0 ? 'Required' : 'The file is empty';
}
