import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ReportDubButton } from '../../../dubs/components/ReportDubButton';
import type { Dub } from '../../../dubs/dub';

interface ToolRailProps {
  dub: Dub;
  isHorizontal: boolean;
  isConfirmed: boolean;
  canDiscard: boolean;
  onLook(): void;
  /** Absent when the dub cannot be retaken. */
  onRetake?(): void;
  onDiscard(): void;
}

export function ToolRail({
  dub,
  isHorizontal,
  isConfirmed,
  canDiscard,
  onLook,
  onRetake,
  onDiscard,
}: ToolRailProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal={isHorizontal}
      showsVerticalScrollIndicator={false}
      showsHorizontalScrollIndicator={false}
      bounces={false}
      contentContainerClassName={
        isHorizontal ? 'grow justify-end gap-4' : 'items-center gap-3 px-1.5'
      }
    >
      <IconButton
        icon={WandSparkles}
        label={t('result.look')}
        caption={t('result.look')}
        onPress={onLook}
      />
      {onRetake && (
        <IconButton
          icon={RotateCcw}
          label={t('result.retake')}
          caption={t('result.retake')}
          onPress={onRetake}
        />
      )}
      <IconButton
        icon={isConfirmed ? Undo : Trash}
        label={t('result.discard')}
        caption={t('result.discard')}
        isDisabled={!canDiscard}
        onPress={onDiscard}
      />
      {dub.aiMade && <ReportDubButton dub={dub} />}
    </ScrollView>
  );
}
