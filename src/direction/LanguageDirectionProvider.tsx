import React, { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';
import { DirectionView } from './DirectionView';

interface LanguageDirectionProviderProps {
  children: React.ReactNode;
}

/** The root view. It takes the direction of the interface language. */
export function LanguageDirectionProvider({
  children,
}: LanguageDirectionProviderProps): React.JSX.Element {
  const { device } = useServices();
  const { i18n } = useTranslation();
  const { language } = i18n;
  const direction = i18n.dir(language);
  useLayoutEffect(
    () => device.setInterfaceLanguage(language, direction),
    [device, direction, language],
  );
  return (
    <DirectionView direction={direction} className="flex-1">
      {children}
    </DirectionView>
  );
}
