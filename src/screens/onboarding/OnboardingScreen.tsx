import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { LANGUAGE_NAMES } from '../../i18n/languages';
import { selectLanguage, settingsChanged } from '../../settings/settings-slice';
import { PurposeRow } from './components/PurposeRow';

const COMPACT_WINDOW_HEIGHT = 700;

export function OnboardingScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useSelector(selectLanguage);
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const headlineVariant = isCompact ? 'title' : 'hero';
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center px-5 py-6">
        <Logo size={isCompact ? 56 : 88} />
        <View role="heading" accessible className={isCompact ? 'mt-4' : 'mt-7'}>
          <Text variant={headlineVariant} maxFontSizeMultiplier={1.3}>
            {t('onboarding.headlineStart')}
          </Text>
          <Text
            variant={headlineVariant}
            color="primary-text"
            maxFontSizeMultiplier={1.3}
          >
            {t('onboarding.headlineEnd')}
          </Text>
        </View>
        <Text color="muted" className="mt-3">
          {t('onboarding.message')}
        </Text>
        <Card className={isCompact ? 'mt-5' : 'mt-8'}>
          <PurposeRow
            icon={Camera}
            gradient="sassy"
            title={t('onboarding.cameraTitle')}
            message={t('onboarding.cameraMessage')}
          />
          <Divider />
          <PurposeRow
            icon={Mic}
            gradient="hype"
            title={t('onboarding.microphoneTitle')}
            message={t('onboarding.microphoneMessage')}
          />
          <Divider />
          <PurposeRow
            icon={ShieldCheck}
            gradient="sweet"
            title={t('onboarding.privacyTitle')}
            message={t('onboarding.privacyMessage')}
          />
        </Card>
      </ScrollView>
      <View className="gap-3 px-5 pt-3">
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon icon={Languages} size={16} color="muted" />
          <Text variant="detail" color="muted">
            {LANGUAGE_NAMES[language]}
          </Text>
        </View>
        <Button
          label={t('onboarding.getStarted')}
          onPress={() =>
            dispatch(settingsChanged({ hasFinishedOnboarding: true }))
          }
        />
      </View>
    </Screen>
  );
}
