import { DEFAULT_CATALOG_DIRECTORY } from '../catalog/catalog-files.js';
import { runCommand } from '../run-command.js';
import { renderCatalog } from './render-catalog.js';

await runCommand(() =>
  renderCatalog(
    DEFAULT_CATALOG_DIRECTORY,
    process.argv.slice(2),
    (soundId, { durationMs, transcript }) =>
      console.log(
        `Rendered ${soundId}: ${durationMs} ms, ${transcript.length} cues`,
      ),
  ),
);
