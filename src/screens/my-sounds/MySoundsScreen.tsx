import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import React, { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSelector } from 'react-redux';
import { selectIsPro } from '../../billing/billing-slice';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { TabHeader } from '../../components/TabHeader';
import { useUserSoundPreview } from '../../user-sounds/use-user-sound-preview';
import type { UserSound } from '../../user-sounds/user-sound';
import { selectUserSounds } from '../../user-sounds/user-sounds-slice';
import { CreateTiles } from './components/CreateTiles';
import { LinesLeft } from './components/LinesLeft';
import { MySoundsEmptyState } from './components/MySoundsEmptyState';
import { SoundSheets, type SoundSheetName } from './components/SoundSheets';
import { SwipeActions } from './components/SwipeActions';
import { UserSoundRow } from './components/UserSoundRow';

export function MySoundsScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const sounds = useSelector(selectUserSounds);
  const isPro = useSelector(selectIsPro);
  const preview = useUserSoundPreview();
  // The sound stays selected after its sheet closes, for the closing animation.
  const [selectedSound, setSelectedSound] = useState<UserSound | null>(null);
  const [openSheet, setOpenSheet] = useState<SoundSheetName | null>(null);
  const openRowRef = useRef<SwipeableMethods>(null);
  const listRef = useRef<FlatList<UserSound>>(null);
  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => () => openRowRef.current?.close(), []));

  function renderRow({
    item: sound,
  }: ListRenderItemInfo<UserSound>): React.JSX.Element {
    function showSheet(name: SoundSheetName): void {
      setSelectedSound(sound);
      setOpenSheet(name);
    }
    return (
      <SwipeActions openRowRef={openRowRef} onAction={showSheet}>
        {isSwiped => (
          <UserSoundRow
            sound={sound}
            previewStatus={preview.getStatus(sound)}
            onTogglePreview={() => !isSwiped && preview.toggle(sound)}
            onOpenMenu={() => showSheet('menu')}
          />
        )}
      </SwipeActions>
    );
  }

  return (
    <Screen safeEdges="top">
      <TabHeader title={t('tabs.mySounds')} trailing={isPro && <LinesLeft />} />
      <FlatList
        ref={listRef}
        data={sounds}
        renderItem={renderRow}
        onScrollBeginDrag={() => openRowRef.current?.close()}
        ListHeaderComponent={
          <>
            <CreateTiles />
            {sounds.length > 0 && (
              <SectionLabel label={t('mySounds.saved')} className="px-5" />
            )}
          </>
        }
        ListEmptyComponent={MySoundsEmptyState}
        contentContainerClassName="grow pb-4"
      />
      {selectedSound && (
        <SoundSheets
          sound={selectedSound}
          openSheet={openSheet}
          onOpenSheetChange={setOpenSheet}
        />
      )}
      {preview.player}
    </Screen>
  );
}
