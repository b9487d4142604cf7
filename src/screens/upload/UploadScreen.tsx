import React, { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { takeRecorded } from '../../dubs/take';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services-context';
import type { DubbableSound, SoundRef } from '../../sounds/dubbable-sound';
import { useSoundGate } from '../../sounds/use-sound-access';
import { deleteTemporaryFiles } from '../../storage/temporary-files';
import { createGalleryTake } from '../../uploads/picked-video';
import { SoundChooser } from './components/SoundChooser';
import { SoundDownloadNotice } from './components/SoundDownloadNotice';
import { SoundLoader } from './components/SoundLoader';

/** Gives a gallery video its sound, and opens Result once that sound is on the device. */
export function UploadScreen({
  navigation,
  route,
}: StackScreenProps<'Upload'>): React.JSX.Element {
  const { video, soundRef, replacedDubId } = route.params;
  const { files } = useServices();
  const dispatch = useDispatch();
  const runWithAccess = useSoundGate();
  const [chosenSoundRef, setChosenSoundRef] = useState<SoundRef>();
  const loadingSoundRef = soundRef ?? chosenSoundRef;
  const isOwnedByDubRef = useRef(false);

  useEffect(
    () => () => {
      deleteTemporaryFiles(
        files,
        isOwnedByDubRef.current
          ? [video.thumbPath]
          : [video.thumbPath, video.path],
      );
    },
    [files, video],
  );

  function clearSound(): void {
    setChosenSoundRef(undefined);
    navigation.setParams({ soundRef: undefined });
  }

  function chooseSound(nextSoundRef: SoundRef): void {
    // A download that ends behind Paywall must not open Result.
    setChosenSoundRef(undefined);
    runWithAccess(nextSoundRef, () => setChosenSoundRef(nextSoundRef));
  }

  function openResult(sound: DubbableSound): void {
    const dubId = createUuid();
    isOwnedByDubRef.current = true;
    dispatch(
      takeRecorded({
        ...createGalleryTake(video, sound),
        dubId,
        replacedDubId,
      }),
    );
    navigation.replace('Result', { dubId });
  }

  return (
    <>
      {loadingSoundRef && (
        <SoundLoader
          key={`${loadingSoundRef.type}/${loadingSoundRef.id}`}
          soundRef={loadingSoundRef}
          onLoad={openResult}
          onError={clearSound}
        />
      )}
      {soundRef ? (
        <SoundDownloadNotice video={video} />
      ) : (
        <SoundChooser
          video={video}
          loadingSoundId={chosenSoundRef?.id}
          onChoose={chooseSound}
        />
      )}
    </>
  );
}
