import X from 'lucide-react-native/icons/x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ClipPlayer } from '../../dubs/components/ClipPlayer';
import { DubScreen } from '../../dubs/components/DubScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { DubCaption } from './components/DubCaption';
import { PlayerActions } from './components/PlayerActions';

export function DubPlayerScreen({
  navigation,
  route,
}: StackScreenProps<'DubPlayer'>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <DubScreen dubId={route.params.dubId}>
      {dub => (
        <>
          <View className="flex-row items-center gap-3 px-5 pb-3 pt-1.5">
            <IconButton
              icon={X}
              label={t('common.close')}
              onPress={navigation.goBack}
            />
            <DubCaption dub={dub} />
          </View>
          <ClipPlayer dub={dub} />
          <PlayerActions dub={dub} />
        </>
      )}
    </DubScreen>
  );
}
