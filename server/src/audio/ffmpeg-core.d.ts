declare module '@ffmpeg/core' {
  interface FfmpegCore {
    FS: {
      readFile(path: string): Uint8Array<ArrayBuffer>;
      writeFile(path: string, data: Uint8Array): void;
    };
    exec(...args: string[]): number;
    setLogger(logger: (entry: { message: string }) => void): void;
  }

  export default function createFfmpegCore(options: {
    instantiateWasm(
      imports: object,
      onInstantiated: (instance: WebAssembly.Instance) => void,
    ): object;
  }): Promise<FfmpegCore>;
}
