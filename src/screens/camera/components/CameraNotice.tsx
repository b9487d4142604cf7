import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/use-announcement';
import type { GradientName } from '../../../theme/gradients';
import { useBackPress } from '../hooks/use-back-press';

interface CameraNoticeProps {
  icon: LucideIcon;
  gradient?: GradientName;
  title: string;
  message: string;
  actions: ButtonProps[];
  onClose(): void;
}

/** Replaces the viewfinder while something prevents recording. */
export function CameraNotice({
  gradient = 'dramatic',
  actions,
  onClose,
  ...content
}: CameraNoticeProps): React.JSX.Element {
  const { t } = useTranslation();
  useBackPress(onClose);
  useAnnouncement(content.title);
  return (
    <Screen isAlwaysDark>
      <View className="flex-row px-4">
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView contentContainerClassName="grow">
        <EmptyState gradient={gradient} {...content} />
        <View className="gap-2 px-5">
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </ScrollView>
    </Screen>
  );
}
