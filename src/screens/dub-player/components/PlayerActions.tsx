import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { ActionSheet } from '../../../components/ActionSheet';
import {
  IconButton,
  type IconButtonProps,
} from '../../../components/IconButton';
import { ComposeFailureCard } from '../../../dubs/components/ComposeFailureCard';
import { ReportDubButton } from '../../../dubs/components/ReportDubButton';
import type { Dub } from '../../../dubs/dub';
import { useComposeError, useExportControl } from '../../../dubs/dub-hooks';
import { dubConfirmed, dubDeleted } from '../../../dubs/dubs-slice';

interface PlayerActionsProps {
  dub: Dub;
}

export function PlayerActions({ dub }: PlayerActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const errorCode = useComposeError(dub);
  const shareControl = useExportControl(dub, 'share');
  const galleryControl = useExportControl(dub, 'gallery');
  const [isDeleteRequested, setIsDeleteRequested] = useState(false);

  function adjustDub(): void {
    // Discard then reverts to the dub as it is now, and can never delete it.
    dispatch(dubConfirmed({ dubId: dub.id }));
    navigation.navigate('Result', { dubId: dub.id, isAdjusting: true });
  }

  function deleteDub(): void {
    navigation.goBack();
    dispatch(dubDeleted({ dubId: dub.id }));
  }

  const actions: IconButtonProps[] = [
    {
      ...shareControl,
      icon: Share,
      label: t('dubs.share'),
      variant: 'primary',
    },
    {
      ...galleryControl,
      icon: Download,
      label: t('dubs.saveToGallery'),
      caption: t('myDubs.save'),
    },
    { icon: SlidersHorizontal, label: t('myDubs.adjust'), onPress: adjustDub },
    {
      icon: Trash,
      iconColor: 'destructive',
      label: t('common.delete'),
      onPress: () => setIsDeleteRequested(true),
    },
  ];

  return (
    <View className="gap-3 px-5 pt-3">
      {errorCode && <ComposeFailureCard dub={dub} errorCode={errorCode} />}
      <View className="-mx-3 flex-row">
        {actions.map(action => (
          <View key={action.label} className="flex-1">
            <IconButton size="large" caption={action.label} {...action} />
          </View>
        ))}
        {dub.aiMade && (
          <View className="flex-1">
            <ReportDubButton dub={dub} size="large" />
          </View>
        )}
      </View>
      <ActionSheet
        isOpen={isDeleteRequested}
        onClose={() => setIsDeleteRequested(false)}
        title={t('myDubs.deleteTitle')}
        message={t('myDubs.deleteMessage')}
        actions={[
          {
            label: t('myDubs.deleteDub'),
            variant: 'destructive',
            onPress: deleteDub,
          },
        ]}
      />
    </View>
  );
}
