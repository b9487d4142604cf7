import { readFile } from 'node:fs/promises';
import { parse } from 'yaml';
import { z } from 'zod';
import { OperatorError } from '../operator-error.js';

/**
 * Reads a YAML file, or a JSON file (a subset of YAML), and validates it.
 * Throws an OperatorError with one `<path>: <field>: <problem>` line per problem.
 */
export async function readYamlFile<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const result = schema.safeParse(await parseYamlFile(path), {
    error: issue => (issue.input === undefined ? 'Required' : undefined),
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
    return parse(decoder.decode(await readFile(path)));
  } catch (error) {
    const [summary = ''] = (error as Error).message.split('\n');
    throw new OperatorError(`${path}: ${summary.replace(/:$/, '')}`, {
      cause: error,
    });
  }
}
