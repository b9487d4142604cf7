import { startStack } from './stack';

/** With PREVIEW_URL set, the tests use that running preview instead of their own. */
export default async function setUpStack() {
  if (process.env.PREVIEW_URL) {
    return;
  }
  const stack = await startStack();
  process.env.PREVIEW_URL = stack.previewUrl;
  return stack.stop;
}
