import { readFile } from 'node:fs/promises';
import { OperatorError } from '../operator-error.js';

const BOX_HEADER_BYTES = 8;
const REQUIRED_BOX_TYPES = ['ftyp', 'moov', 'mdat'];

export async function readAudioFile(
  path: string,
): Promise<Buffer<ArrayBuffer>> {
  const audio = await readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`${path}: Cannot read the file (${error.code})`);
  });
  const boxTypes = listCompleteBoxTypes(audio);
  if (!REQUIRED_BOX_TYPES.every(type => boxTypes.includes(type))) {
    throw new OperatorError(`${path}: Expected a complete M4A file`);
  }
  return audio;
}

/** Walks the top-level MP4 boxes (a 32-bit size, then a 4-letter type) up to the first truncated one. */
function listCompleteBoxTypes(audio: Buffer): string[] {
  const boxTypes = [];
  let offset = 0;
  while (offset + BOX_HEADER_BYTES <= audio.length) {
    const boxBytes = audio.readUInt32BE(offset);
    if (boxBytes < BOX_HEADER_BYTES || offset + boxBytes > audio.length) {
      break;
    }
    boxTypes.push(
      audio.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES),
    );
    offset += boxBytes;
  }
  return boxTypes;
}
