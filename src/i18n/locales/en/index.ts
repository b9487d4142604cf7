import { billing } from './billing';
import { camera } from './camera';
import { common } from './common';
import { crash } from './crash';
import { dubs } from './dubs';
import { home } from './home';
import { looks } from './looks';
import { myDubs } from './my-dubs';
import { onboarding } from './onboarding';
import { reminder } from './reminder';
import { reports } from './reports';
import { paywall } from './paywall';
import { result } from './result';
import { settings } from './settings';
import { sound } from './sound';
import { tabs } from './tabs';
import { teleprompter } from './teleprompter';
import { uploads } from './uploads';

export const en = {
  billing,
  camera,
  common,
  crash,
  dubs,
  home,
  looks,
  myDubs,
  onboarding,
  reminder,
  reports,
  paywall,
  result,
  settings,
  sound,
  tabs,
  teleprompter,
  uploads,
};
