import SearchX from 'lucide-react-native/icons/search-x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';
import { CatalogPlaceholder } from '../../../components/CatalogPlaceholder';
import { EmptyState } from '../../../components/EmptyState';
import { SectionLabel } from '../../../components/SectionLabel';
import { Spinner } from '../../../components/Spinner';
import { useSoundPreview } from '../../../playback/use-sound-preview';
import { LibrarySoundRow } from '../../../sounds/components/LibrarySoundRow';
import { MatchExcerpt } from '../../../sounds/components/MatchExcerpt';
import { OfflineBanner } from '../../../sounds/components/OfflineBanner';
import type { SoundRef } from '../../../sounds/dubbable-sound';
import type { PickedVideo } from '../../../uploads/picked-video';
import {
  selectChoiceSections,
  selectLockedSoundIds,
  type ChoicesRootState,
  type SoundChoice,
} from '../../../uploads/sound-choices';
import { useUserSoundPreview } from '../../../user-sounds/use-user-sound-preview';
import { UserSoundChoice } from './UserSoundChoice';
import { VideoCard } from './VideoCard';

/** In screen heights. */
const RENDER_WINDOW_SIZE = 5;
const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: 20 };
const SECTION_TITLE_KEYS = {
  user: 'tabs.mySounds',
  library: 'tabs.library',
} as const;

export interface ChoiceListProps {
  video: PickedVideo;
  query: string;
  /** The chosen sound, while it downloads. */
  loadingSoundId?: string;
  onChoose(soundRef: SoundRef): void;
  onClearQuery(): void;
}

export function ChoiceList({
  video,
  query,
  loadingSoundId,
  onChoose,
  onClearQuery,
}: ChoiceListProps): React.JSX.Element {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const preview = useSoundPreview();
  const userPreview = useUserSoundPreview();
  const lockedIds = useSelector(selectLockedSoundIds, shallowEqual);
  const sections = useSelector((state: ChoicesRootState) =>
    selectChoiceSections(state, query, lockedIds),
  );
  const isSearching = query.trim() !== '';

  function renderChoice(choice: SoundChoice): React.JSX.Element {
    const { id } = choice.sound;
    const choose = (): void => onChoose({ type: choice.type, id });
    if (choice.type === 'user') {
      return (
        <UserSoundChoice
          sound={choice.sound}
          previewStatus={userPreview.getStatus(choice.sound)}
          onTogglePreview={() => userPreview.toggle(choice.sound)}
          onPress={choose}
        />
      );
    }
    return (
      <LibrarySoundRow
        sound={choice.sound}
        previewStatus={preview.getStatus(choice.sound)}
        onTogglePreview={() => preview.toggle(choice.sound)}
        onPress={choose}
        trailing={
          id === loadingSoundId && (
            <View accessible role="status" aria-label={t('camera.downloading')}>
              <Spinner color="muted" />
            </View>
          )
        }
      >
        {choice.matchedText !== null && (
          <MatchExcerpt text={choice.matchedText} query={query} />
        )}
      </LibrarySoundRow>
    );
  }

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={choice => choice.sound.id}
        renderItem={({ item }) => renderChoice(item)}
        renderSectionHeader={({ section }) => (
          <SectionLabel
            label={t(SECTION_TITLE_KEYS[section.key])}
            className="self-start"
          />
        )}
        stickySectionHeadersEnabled={false}
        windowSize={RENDER_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          isSearching ? null : (
            <View className="pt-1">
              <OfflineBanner />
              <VideoCard video={video} />
            </View>
          )
        }
        ListEmptyComponent={
          isSearching ? (
            <EmptyState
              icon={SearchX}
              gradient="dramatic"
              title={t('library.noMatchTitle')}
              message={t('library.noMatchMessage')}
              action={{ label: t('library.showAll'), onPress: onClearQuery }}
            />
          ) : (
            <CatalogPlaceholder
              skeleton={<View className="mt-6 h-72 rounded-card bg-control" />}
            />
          )
        }
        contentContainerStyle={[
          CONTENT_STYLE,
          { paddingBottom: insets.bottom + 16 },
        ]}
      />
      {preview.player}
      {userPreview.player}
    </>
  );
}
