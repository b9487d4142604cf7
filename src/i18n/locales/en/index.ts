import { camera } from './camera';
import { common } from './common';
import { crash } from './crash';
import { home } from './home';
import { looks } from './looks';
import { onboarding } from './onboarding';
import { sound } from './sound';
import { tabs } from './tabs';
import { teleprompter } from './teleprompter';

export const en = {
  camera,
  common,
  crash,
  home,
  looks,
  onboarding,
  sound,
  tabs,
  teleprompter,
};
