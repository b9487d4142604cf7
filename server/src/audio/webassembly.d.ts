/** The part of Node's WebAssembly global that the server uses. TypeScript declares it only for browsers. */
declare namespace WebAssembly {
  type Module = object;

  interface Memory {
    buffer: ArrayBuffer;
  }

  class Instance {
    constructor(module: Module, imports: object);
    exports: { memory: Memory; _start(): unknown };
  }

  function compile(bytes: Uint8Array): Promise<Module>;
}
