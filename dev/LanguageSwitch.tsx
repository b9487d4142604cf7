import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { i18n } from '../src/i18n/i18n';
import { settingsChanged } from '../src/settings/settings-slice';
import { getSwitch, subscribeToSwitch } from './switches';

/** Applies each change of the `language` switch as the picker in Settings would. */
export function LanguageSwitch(): null {
  const dispatch = useDispatch();
  useEffect(
    () =>
      subscribeToSwitch('language', () => {
        const language = getSwitch('language');
        if (language !== 'unchanged') {
          dispatch(settingsChanged({ language }));
          // No saga handles that action on the crash and deletion screens.
          i18n.changeLanguage(language);
        }
      }),
    [dispatch],
  );
  return null;
}
