import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import type { Dub } from '../../../dubs/dub';
import { useExportControl } from '../../../dubs/dub-hooks';

interface SaveActionsProps {
  dub: Dub;
  isCompact: boolean;
  onSave(): void;
}

export function SaveActions({
  dub,
  isCompact,
  onSave,
}: SaveActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const galleryControl = useExportControl(dub, 'gallery');
  const shareControl = useExportControl(dub, 'share');
  const size = isCompact ? 'small' : 'regular';
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <Button
          {...galleryControl}
          label={t('dubs.saveToGallery')}
          icon={Download}
          variant="secondary"
          size={size}
          className="shrink grow"
        />
        <Button
          {...shareControl}
          label={t('dubs.share')}
          icon={Share}
          variant="secondary"
          size={size}
          className="shrink grow"
        />
      </View>
      <Button label={t('result.saveToMyDubs')} icon={Check} onPress={onSave} />
    </View>
  );
}
