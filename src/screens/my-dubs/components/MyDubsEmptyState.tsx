import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Video from 'lucide-react-native/icons/video';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDailySound } from '../../../catalog/catalog-slice';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useVideoUpload } from '../../../uploads/use-video-upload';

export function MyDubsEmptyState(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dailySound = useSelector(selectDailySound);
  const { isPicking, uploadVideo } = useVideoUpload();
  const action = dailySound
    ? {
        label: t('myDubs.dubTodaysSound'),
        icon: Video,
        onPress: () =>
          navigation.navigate('Camera', {
            soundRef: { type: 'library', id: dailySound.id },
          }),
      }
    : undefined;
  return (
    <EmptyState
      icon={Clapperboard}
      gradient="funny"
      title={t('myDubs.emptyTitle')}
      message={t('myDubs.emptyMessage')}
      action={action}
    >
      <Button
        label={t('uploads.useGalleryVideo')}
        icon={ImagePlus}
        variant="plain"
        size="small"
        isLoading={isPicking}
        onPress={() => uploadVideo()}
        className="mt-2"
      />
    </EmptyState>
  );
}
