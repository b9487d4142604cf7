import React from 'react';
import { useSelector } from 'react-redux';
import {
  selectSoundById,
  type CatalogRootState,
} from '../../catalog/catalog-slice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { ReportButton } from '../../reports/components/ReportButton';
import { FavoriteButton } from '../../sounds/components/FavoriteButton';
import { MissingSound } from './components/MissingSound';
import { MoodBackdrop } from './components/MoodBackdrop';
import { SoundActions } from './components/SoundActions';
import { SoundPlayer } from './components/SoundPlayer';

export function SoundDetailScreen({
  route,
}: StackScreenProps<'SoundDetail'>): React.JSX.Element {
  const sound = useSelector((state: CatalogRootState) =>
    selectSoundById(state, route.params.soundId),
  );
  if (!sound) {
    return <MissingSound />;
  }
  return (
    <Screen backdrop={<MoodBackdrop mood={sound.mood} />}>
      <ScreenHeader
        trailing={
          <>
            {sound.isAi && (
              <ReportButton
                target={{
                  type: 'sound',
                  id: sound.id,
                  transcript: sound.transcript,
                }}
              />
            )}
            <FavoriteButton sound={sound} variant="secondary" />
          </>
        }
      />
      {/* Another sound or version starts with a new player. */}
      <SoundPlayer key={`${sound.id}.${sound.version}`} sound={sound} />
      <SoundActions soundRef={{ type: 'library', id: sound.id }} />
    </Screen>
  );
}
