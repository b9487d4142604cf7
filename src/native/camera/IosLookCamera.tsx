import { createLookRenderer, LookPreviewView } from 'lipcue-native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { LookCameraProps } from './look-camera-props';

/** Draws filtered frames over the stock preview. */
export function IosLookCamera({
  colorMatrix,
  outputs = [],
  ...cameraProps
}: LookCameraProps): ReactElement {
  const [renderer] = useState(createLookRenderer);
  // Read once: a new object in `outputs` would reconfigure the session.
  const [lookOutput] = useState(() => renderer.output);

  useEffect(() => {
    renderer.setColorMatrix([...colorMatrix]);
  }, [renderer, colorMatrix]);

  return (
    <>
      <Camera
        {...cameraProps}
        outputs={[...outputs, lookOutput]}
        style={StyleSheet.absoluteFill}
      />
      <LookPreviewView renderer={renderer} style={StyleSheet.absoluteFill} />
    </>
  );
}
