import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../services/saga-effects';
import {
  createMuxPlan,
  createPosterPlan,
  createRenderPlan,
  createThumbnailPlan,
  type ComposeStep,
} from './compose-plan';
import { getEdits, hasSameEdits, hasSameLook, type Dub } from './dub';
import {
  getExtension,
  isInDubDirectory,
  moveToDubDirectory,
} from './dub-files';
import { dubFilesChanged } from './dubs-slice';
import { runMediaJob } from './media-job-saga';

/** The share of a whole compose that rendering takes; muxing takes the rest. */
const RENDER_PERCENT = 90;

function* publishChanges(dub: Dub, changes: Partial<Dub>): SagaGenerator<void> {
  yield* put(dubFilesChanged({ dubId: dub.id, changes }));
}

/** Moves the recording into the dub's directory and copies the audio there, unless already done. */
export function* importSources(dub: Dub): SagaGenerator<void> {
  const { files } = yield* getServices();
  if (!isInDubDirectory(dub.id, dub.videoPath)) {
    const videoPath = yield* call(
      moveToDubDirectory,
      files,
      dub.id,
      dub.videoPath,
    );
    yield* publishChanges(dub, { videoPath });
  }
  if (!isInDubDirectory(dub.id, dub.audioPath)) {
    const audioPath = yield* runMediaJob({
      dubId: dub.id,
      extension: getExtension(dub.audioPath),
      writeFile: path => files.copyFile(dub.audioPath, path),
    });
    if (audioPath) {
      yield* publishChanges(dub, { audioPath });
    }
  }
}

function* createPoster(dub: Dub): SagaGenerator<void> {
  const { mediaEngine } = yield* getServices();
  const { width, height } = yield* call(mediaEngine.probeMedia, dub.videoPath);
  const posterPath = yield* runMediaJob({
    dubId: dub.id,
    extension: 'jpg',
    writeFile: path => mediaEngine.createThumbnail(createPosterPlan(dub, path)),
  });
  yield* publishChanges(dub, { posterPath, aspectRatio: width / height });
}

function* createRender(dub: Dub): SagaGenerator<void> {
  const { mediaEngine } = yield* getServices();
  const renderPath = yield* runMediaJob({
    dubId: dub.id,
    extension: 'mp4',
    percentRange: [0, RENDER_PERCENT],
    isObsolete: currentDub => !hasSameLook(dub, currentDub),
    writeFile: (path, options) =>
      mediaEngine.renderVideo(createRenderPlan(dub, path), options),
  });
  if (renderPath) {
    const { lookId, lookIntensity } = dub;
    // A gallery video can take gigabytes and carry a location. Its first render
    // has all that later looks need, unless a look is already applied to it.
    const replacesSource =
      dub.sourceType === 'gallery' && !dub.render && lookId === 'none';
    yield* publishChanges(dub, {
      render: { path: renderPath, lookId, lookIntensity },
      videoPath: replacesSource ? renderPath : dub.videoPath,
    });
  }
}

function* createOutput(dub: Dub, renderPath: string): SagaGenerator<void> {
  const { mediaEngine } = yield* getServices();
  const outputPath = yield* runMediaJob({
    dubId: dub.id,
    extension: 'mp4',
    percentRange: [RENDER_PERCENT, 100],
    isObsolete: currentDub => !hasSameEdits(dub, currentDub),
    writeFile: (path, options) =>
      mediaEngine.muxAudio(createMuxPlan(dub, renderPath, path), options),
  });
  if (outputPath) {
    yield* publishChanges(dub, {
      status: 'ready',
      outputPath,
      outputEdits: getEdits(dub),
      thumbPath: hasSameLook(dub, dub.outputEdits) ? dub.thumbPath : null,
    });
  }
}

function* createThumbnail(dub: Dub, clipPath: string): SagaGenerator<void> {
  const { mediaEngine } = yield* getServices();
  const thumbPath = yield* runMediaJob({
    dubId: dub.id,
    extension: 'jpg',
    writeFile: path =>
      mediaEngine.createThumbnail(createThumbnailPlan(dub, clipPath, path)),
  });
  yield* publishChanges(dub, { thumbPath });
}

export function runComposeStep(
  dub: Dub,
  step: ComposeStep,
): SagaGenerator<void> {
  switch (step.type) {
    case 'poster':
      return createPoster(dub);
    case 'render':
      return createRender(dub);
    case 'mux':
      return createOutput(dub, step.renderPath);
    case 'thumbnail':
      return createThumbnail(dub, step.clipPath);
  }
}
