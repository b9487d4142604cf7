import type { FrameSourceOptions } from './frame-source';

/** Draws the webcam's frames, cropped to the canvas. Rejects when no webcam opens. */
export async function startWebcam({
  context,
  position,
  frameRate,
  signal,
  onFrame,
}: FrameSourceOptions): Promise<void> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {
      facingMode: position === 'front' ? 'user' : 'environment',
      frameRate,
      height: 720,
    },
  });
  const stopStream = (): void =>
    stream.getTracks().forEach(track => track.stop());
  if (signal.aborted) {
    stopStream();
    return;
  }
  signal.addEventListener('abort', stopStream);

  const video = document.createElement('video');
  video.muted = true;
  video.playsInline = true;
  video.srcObject = stream;

  const drawFrame: VideoFrameRequestCallback = (_now, metadata) => {
    if (signal.aborted) {
      return;
    }
    const { width, height } = context.canvas;
    const scale = Math.max(width / metadata.width, height / metadata.height);
    const horizontalScale = position === 'front' ? -scale : scale;
    context.setTransform(horizontalScale, 0, 0, scale, width / 2, height / 2);
    context.drawImage(video, -metadata.width / 2, -metadata.height / 2);
    onFrame(metadata.captureTime ?? metadata.presentationTime);
    video.requestVideoFrameCallback(drawFrame);
  };
  video.requestVideoFrameCallback(drawFrame);
  await video.play();
}
