// JavaScript, so that the same file name loads in a thread with or without a TypeScript loader.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import kuromoji from 'kuromoji';

const manifestPath = createRequire(import.meta.url).resolve(
  'kuromoji/package.json',
);
const builder = kuromoji.builder({
  dicPath: join(dirname(manifestPath), 'dict'),
});
const tokenizer = await promisify(builder.build.bind(builder))();

export default text => tokenizer.tokenize(text);
