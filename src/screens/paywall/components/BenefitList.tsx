import FileMusic from 'lucide-react-native/icons/file-music';
import Library from 'lucide-react-native/icons/library-big';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsCompact } from '../hooks/use-paywall-layout';

const BENEFITS = [
  { id: 'library', icon: Library },
  { id: 'voices', icon: Sparkles },
  { id: 'dialogues', icon: MessagesSquare },
  { id: 'ideas', icon: Lightbulb },
  { id: 'ownSounds', icon: FileMusic },
] as const;

export function BenefitList(): React.JSX.Element {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-4'}>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} className="flex-row items-center gap-3">
          <Icon icon={icon} size={isCompact ? 18 : 22} color="pro" />
          <Text variant={isCompact ? 'label' : 'strong'} className="shrink">
            {t(`paywall.benefits.${id}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
