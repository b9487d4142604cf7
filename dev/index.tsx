import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { App } from '../App';
import './emulate-phone';
import { SystemBars } from './frame/SystemBars';
import { LanguageSwitch } from './LanguageSwitch';
import { createPreviewServices } from './services/preview-services';
import { setSwitch } from './switches';
import './index.css';

// For the browser's console and the end-to-end tests.
window.setSwitch = setSwitch;

const services = await createPreviewServices();

const app = (
  <App services={services}>
    <LanguageSwitch />
  </App>
);

export function Page(): JSX.Element {
  const { i18n } = useTranslation();
  // react-native-web resolves `start` and `end` styles by this prop, not by `direction`.
  const directionProps = { dir: i18n.dir() };
  return (
    <>
      <View className="flex-1" {...directionProps}>
        {app}
      </View>
      <SystemBars />
    </>
  );
}
