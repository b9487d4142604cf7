import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createFakeServices } from '../../test/fakes/fake-services';
import { launchApp, press } from '../../test/launch-app';
import { getDirection } from '../../test/layout-direction';
import { launchToSettings } from '../../test/open-settings';
import { ar } from '../i18n/locales/ar';

const getBackButton = (name = ar.common.back) =>
  screen.getByRole('button', { name });

function getIconTransform(button) {
  const icon = button.find(
    ({ type, props }) => type === 'View' && props['aria-hidden'],
  );
  return StyleSheet.flatten(icon.props.style)?.transform;
}

async function launchAndChooseArabic() {
  const services = await launchToSettings();
  await press(/^Language/);
  await press('العربية', 'radio');
  return services;
}

function createArabicPhoneServices() {
  const services = createFakeServices();
  services.device.getLocale.mockReturnValue('ar-EG');
  return services;
}

it('mirrors the open screen as soon as Arabic is chosen', async () => {
  await launchAndChooseArabic();

  expect(getDirection(getBackButton())).toBe('rtl');
});

it('mirrors the Back arrow in Arabic', async () => {
  await launchAndChooseArabic();

  expect(getIconTransform(getBackButton())).toEqual([{ scaleX: -1 }]);
});

it('gives the native stack the direction of its back swipe', async () => {
  await launchAndChooseArabic();

  const headers = screen.UNSAFE_getAllByType('RNSScreenStackHeaderConfig');
  expect(headers.map(header => header.props.direction)).toEqual(['rtl', 'rtl']);
});

it('tells the window the language and its direction', async () => {
  const { device } = await launchAndChooseArabic();

  expect(device.setInterfaceLanguage).toHaveBeenLastCalledWith('ar', 'rtl');
});

it('returns to left to right when English is chosen again', async () => {
  await launchAndChooseArabic();

  await press(new RegExp(`^${ar.settings.language}`));
  await press('English', 'radio');

  expect(getDirection(getBackButton('Back'))).toBe('ltr');
});

it('starts right to left on an Arabic phone', async () => {
  await launchApp(createArabicPhoneServices());

  expect(getDirection(screen.getByText('العربية'))).toBe('rtl');
});

it('aligns a text field to the right in Arabic', async () => {
  await launchApp(createArabicPhoneServices());
  await press(ar.onboarding.getStarted);

  await press(ar.tabs.library, 'tab');

  expect(screen.UNSAFE_getByType('TextInput')).toHaveProp('textAlign', 'right');
});
