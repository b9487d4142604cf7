import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsPro } from '../../../billing/billing-slice';
import { GradientSurface } from '../../../components/GradientSurface';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TEXT_SAFE_GRADIENTS } from '../../../theme/gradients';
import { userSoundSchema } from '../../../user-sounds/user-sound';
import { USER_SOUND_COVERS } from '../../../user-sounds/user-sound-covers';
import { useIsNarrow } from '../hooks/use-is-narrow';
import { useOpenCreator } from '../hooks/use-open-creator';

const KINDS = userSoundSchema.entries.kind.options;

export function CreateTiles(): React.JSX.Element {
  const { t } = useTranslation();
  const isPro = useSelector(selectIsPro);
  const isNarrow = useIsNarrow();
  const openCreator = useOpenCreator();
  return (
    <View className="flex-row gap-2 px-5">
      {KINDS.map(kind => {
        const { icon, gradient } = USER_SOUND_COVERS[kind];
        const label = t(`mySounds.create.${kind}`);
        return (
          <Pressable
            key={kind}
            role="button"
            aria-label={isPro ? label : t('mySounds.lockedLabel', { label })}
            onPress={() => openCreator(kind)}
            className="flex-1 active:opacity-70"
          >
            <GradientSurface
              colors={TEXT_SAFE_GRADIENTS[gradient]}
              className="min-h-[104px] grow justify-between gap-3 rounded-card p-3"
            >
              <View className="flex-row items-center justify-between">
                <Icon icon={icon} size={28} color="white" />
                {!isPro && (
                  <View className="rounded-full bg-scrim/50 p-1.5">
                    <Icon icon={Lock} size={14} color="white" />
                  </View>
                )}
              </View>
              <Text
                variant={isNarrow ? 'label' : 'strong'}
                className="-me-2"
                color="white"
                maxFontSizeMultiplier={1.3}
                numberOfLines={2}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </GradientSurface>
          </Pressable>
        );
      })}
    </View>
  );
}
