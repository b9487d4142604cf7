import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { ColorToken } from '../../../theme/theme';

interface ItemListProps {
  title: string;
  items: string[];
  icon: LucideIcon;
  color: ColorToken;
}

function ItemList({
  title,
  items,
  icon,
  color,
}: ItemListProps): React.JSX.Element {
  return (
    <View className="gap-2 rounded-card bg-background p-4">
      <Text role="heading" variant="label" color={color}>
        {title}
      </Text>
      {items.map(item => (
        <View key={item} className="flex-row items-center gap-3">
          <Icon icon={icon} size={18} color={color} />
          <Text className="shrink">{item}</Text>
        </View>
      ))}
    </View>
  );
}

/** What a deletion removes, and what it leaves. */
export function DeletionSummary(): React.JSX.Element {
  const { t } = useTranslation('translation', {
    keyPrefix: 'settings.deletion',
  });
  return (
    <View className="mb-3 gap-2">
      <ItemList
        title={t('deletedTitle')}
        items={[
          t('deleted.dubs'),
          t('deleted.favorites'),
          t('deleted.settings'),
        ]}
        icon={X}
        color="destructive"
      />
      <ItemList
        title={t('keptTitle')}
        items={[t('kept.gallery'), t('kept.subscription'), t('kept.quota')]}
        icon={Check}
        color="muted"
      />
    </View>
  );
}
