// Prints the syntax errors that tree-sitter finds in the Swift files. It always
// exits with 0, because the grammar rejects some valid Swift.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

function listSwiftFiles() {
  const output = execFileSync(
    'git',
    ['ls-files', '--cached', '--others', '--exclude-standard', '*.swift'],
    { encoding: 'utf8' },
  );
  return output.split('\n').filter(Boolean);
}

function findSyntaxErrors(path) {
  const root = parse('swift', readFileSync(path, 'utf8')).root();
  return root.findAll({ rule: { kind: 'ERROR' } }).map(node => {
    const { line, column } = node.range().start;
    return `${path}:${line + 1}:${column + 1}: possible syntax error`;
  });
}

registerDynamicLanguage({ swift });

const paths = listSwiftFiles();
const warnings = paths.flatMap(findSyntaxErrors);
warnings.forEach(warning => console.warn(warning));
console.log(`Swift syntax: ${paths.length} files, ${warnings.length} warnings`);
