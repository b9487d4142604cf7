import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import type { TabParamList } from './routes';

const TABS = {
  Home: { icon: House, labelKey: 'tabs.home' },
  Library: { icon: LibraryBig, labelKey: 'tabs.library' },
  MySounds: { icon: AudioLines, labelKey: 'tabs.mySounds' },
  MyDubs: { icon: Clapperboard, labelKey: 'tabs.myDubs' },
} as const satisfies Record<
  keyof TabParamList,
  { icon: LucideIcon; labelKey: string }
>;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-control bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary-text' : 'muted';
        function selectTab(): void {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          navigation.navigate(route.name);
        }
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={selectTab}
            className="flex-1 items-center gap-1 pb-1.5 pt-2.5 active:opacity-70"
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
