import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { LookStrip } from '../../../looks/LookStrip';
import {
  LOW_STORAGE_MEGABYTES,
  useIsStorageLow,
} from '../../../recording/use-is-storage-low';
import type { TakeControls } from '../../../recording/use-take';
import {
  selectSettings,
  settingsChanged,
} from '../../../settings/settings-slice';
import { useBackPress } from '../hooks/use-back-press';
import { useGalleryButton } from '../hooks/use-gallery-button';
import { Pill } from './Pill';
import { RecordButton } from './RecordButton';
import { SpeedSelector } from './SpeedSelector';
import { ToolRail } from './ToolRail';

interface SetupControlsProps {
  take: TakeControls;
  isDownloaded: boolean;
  onBackPress(): void;
}

/** The settings and buttons between takes. */
export function SetupControls({
  take,
  isDownloaded,
  onBackPress,
}: SetupControlsProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);
  const isStorageLow = useIsStorageLow();
  const galleryButton = useGalleryButton();
  const { playback } = take;
  const isRehearsing = playback.status === 'playing';
  useBackPress(onBackPress);

  return (
    <>
      <ToolRail />
      <View className="gap-2">
        <View className="items-center px-4">
          {!isDownloaded && (
            <Pill
              role="status"
              leading={<Spinner />}
              label={t('camera.downloading')}
            />
          )}
          {isDownloaded && isStorageLow && (
            <Pill
              role="alert"
              leading={<Icon icon={TriangleAlert} size={16} color="pro" />}
              label={t('camera.lowStorage', {
                megabytes: LOW_STORAGE_MEGABYTES,
              })}
            />
          )}
        </View>
        <SpeedSelector
          selectedSpeed={settings.speed}
          onSelect={speed => dispatch(settingsChanged({ speed }))}
        />
        <LookStrip
          selectedLookId={settings.lookId}
          onSelect={lookId => dispatch(settingsChanged({ lookId }))}
        />
        <View className="flex-row items-center">
          <View className="flex-1 items-center">
            <IconButton
              {...galleryButton}
              variant="overlay"
              onPress={() => {
                playback.stop();
                galleryButton.onPress();
              }}
            />
          </View>
          <RecordButton
            isDisabled={!take.canStart || galleryButton.isLoading}
            onPress={take.start}
          />
          <View className="flex-1 items-center">
            <IconButton
              icon={isRehearsing ? Square : Play}
              label={t(
                isRehearsing ? 'camera.stopRehearsing' : 'camera.rehearse',
              )}
              variant="overlay"
              isFilled
              isDisabled={playback.status === 'loading'}
              onPress={isRehearsing ? playback.stop : playback.play}
            />
          </View>
        </View>
      </View>
    </>
  );
}
