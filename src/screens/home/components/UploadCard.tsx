import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Images from 'lucide-react-native/icons/images';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useVideoUpload } from '../../../uploads/use-video-upload';

export function UploadCard(): React.JSX.Element {
  const { t } = useTranslation();
  const { isPicking, uploadVideo } = useVideoUpload();
  return (
    <Pressable
      role="button"
      aria-label={t('home.uploadTitle')}
      aria-busy={isPicking}
      disabled={isPicking}
      onPress={() => uploadVideo()}
      className="mt-6 flex-row items-center gap-3.5 rounded-card bg-card p-3.5 pe-4 active:opacity-70"
    >
      <IconTile icon={Images} gradient="chill" size={56} />
      <View className="flex-1 items-start">
        <Text variant="strong">{t('home.uploadTitle')}</Text>
        <Text variant="detail" color="muted">
          {t('home.uploadMessage')}
        </Text>
      </View>
      {isPicking ? (
        <Spinner color="muted" />
      ) : (
        <Icon icon={ChevronRight} color="muted" />
      )}
    </Pressable>
  );
}
