import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchToClip } from '../../../test/compose-clip';
import { getDirection } from '../../../test/layout-direction';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { i18n } from '../../i18n/i18n';
import { MediaError } from '../../services/media-engine';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

it('announces the finished clip', async () => {
  await launchToClip();

  expect(announce).toHaveBeenLastCalledWith('Your clip is ready');
});

it('announces a failed compose', async () => {
  const services = createFakeServices();
  services.mediaEngine.renderVideo.mockRejectedValue(
    new MediaError('failed', 'The render failed.'),
  );

  await launchToClip(services);

  expect(announce).toHaveBeenLastCalledWith('Clip not finished');
});

it('keeps Earlier at the slider’s lower end in the Arabic interface', async () => {
  await launchToClip();

  await act(() => i18n.changeLanguage('ar'));

  const label = screen.getByText('تقديم', { includeHiddenElements: true });
  expect(getDirection(label)).toBe('ltr');
});
