import { createLookLayer } from 'lipcue-native';
import {
  useCallback,
  useEffect,
  useId,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import type { LookCameraProps } from './look-camera-props';

/** Filters the stock preview through the hardware layer of a view around it. */
export function AndroidLookCamera({
  colorMatrix,
  ...cameraProps
}: LookCameraProps): ReactElement {
  const nativeId = useId();
  const [lookLayer] = useState(createLookLayer);
  const applyLook = useCallback(
    () => lookLayer.applyColorMatrix(nativeId, [...colorMatrix]),
    [lookLayer, nativeId, colorMatrix],
  );

  useEffect(applyLook, [applyLook]);

  // React Native resets the layer when a native prop of this view changes.
  return (
    <View
      nativeID={nativeId}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={applyLook}
    >
      <Camera
        {...cameraProps}
        implementationMode="compatible"
        style={StyleSheet.absoluteFill}
        // The first layout event can precede the mounting of the native view.
        onPreviewStarted={applyLook}
      />
    </View>
  );
}
