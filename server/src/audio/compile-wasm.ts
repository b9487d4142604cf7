import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const modulesBySpecifier = new Map<string, Promise<WebAssembly.Module>>();

/** Compiles the `.wasm` file that the package `specifier` resolves to, once per thread. */
export function compileWasm(specifier: string): Promise<WebAssembly.Module> {
  const wasmModule =
    modulesBySpecifier.get(specifier) ??
    readFile(createRequire(import.meta.url).resolve(specifier)).then(bytes =>
      WebAssembly.compile(bytes),
    );
  modulesBySpecifier.set(specifier, wasmModule);
  return wasmModule;
}
