import { useCallback, useEffect, useState } from 'react';
import type { CameraPermission } from '../services/camera';
import { useServices } from '../services/services-context';

interface CameraPermissionState {
  /** `prompting` lasts while the system's prompt is open. */
  permission: CameraPermission | 'checking' | 'prompting';
  requestPermission(): void;
}

/** Prompts at mount when the user was never asked, and checks again on each return to the app. */
export function useCameraPermission(): CameraPermissionState {
  const { camera, device } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const [isPrompting, setIsPrompting] = useState(false);

  const requestPermission = useCallback(async () => {
    setIsPrompting(true);
    setPermission(await camera.requestPermission().catch(camera.getPermission));
    setIsPrompting(false);
  }, [camera]);

  useEffect(() => {
    camera
      .getPermission()
      .then(initialPermission =>
        initialPermission === 'undetermined'
          ? requestPermission()
          : setPermission(initialPermission),
      );
    return device.subscribeToForeground(isForeground => {
      if (isForeground) {
        camera.getPermission().then(setPermission);
      }
    });
  }, [camera, device, requestPermission]);

  return {
    permission: isPrompting ? 'prompting' : permission ?? 'checking',
    requestPermission,
  };
}
