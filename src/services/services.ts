import type { ComponentType } from 'react';
import type { Billing } from './billing';
import type { CameraService } from './camera';
import type { Device } from './device';
import type { FilePicker } from './file-picker';
import type { FileStore } from './files';
import type { LegalPages } from './legal-pages';
import type { MediaEngine } from './media-engine';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { AudioPlayerProps, VideoPlayerProps } from './players';
import type { Gallery, ShareSheet } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { VideoPicker } from './video-picker';

/** Everything that the app needs from its platform. The entry point supplies it. */
export interface Services {
  AudioPlayer: ComponentType<AudioPlayerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  billing: Billing;
  camera: CameraService;
  device: Device;
  filePicker: FilePicker;
  files: FileStore;
  gallery: Gallery;
  legalPages: LegalPages;
  mediaEngine: MediaEngine;
  network: Network;
  notifications: Notifications;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  videoPicker: VideoPicker;
}
