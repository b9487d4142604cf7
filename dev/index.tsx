import type { JSX } from 'react';
import { TextInput } from 'react-native';
import { App } from '../App';
import { SystemBars } from './frame/SystemBars';
import { createPreviewServices } from './services/preview-services';
import { setSwitch } from './switches';
import './index.css';

// BottomSheetTextInput calls this function on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: TextInput.State.currentlyFocusedField,
});

// For the browser's console and the end-to-end tests.
window.setSwitch = setSwitch;

const services = await createPreviewServices();

export function Page(): JSX.Element {
  return (
    <>
      <App services={services} />
      <SystemBars />
    </>
  );
}
