import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import type { Dub } from '../../../dubs/dub';
import { useExportControl } from '../../../dubs/dub-hooks';

/** With larger text, half of a row is narrower than a word, so the buttons may stack. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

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
  const canStack = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <View className="gap-2.5">
      <View className={`flex-row gap-2.5 ${canStack ? 'flex-wrap' : ''}`}>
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
