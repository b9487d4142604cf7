import { billing } from './billing';
import { camera } from './camera';
import { common } from './common';
import { crash } from './crash';
import { dubs } from './dubs';
import { home } from './home';
import { importSound } from './import-sound';
import { library } from './library';
import { looks } from './looks';
import { myDubs } from './my-dubs';
import { mySounds } from './my-sounds';
import { onboarding } from './onboarding';
import { reminder } from './reminder';
import { reports } from './reports';
import { paywall } from './paywall';
import { result } from './result';
import { settings } from './settings';
import { sound } from './sound';
import { soundDetail } from './sound-detail';
import { tabs } from './tabs';
import { teleprompter } from './teleprompter';
import { uploads } from './uploads';
import { voice } from './voice';

export const en = {
  billing,
  camera,
  common,
  crash,
  dubs,
  home,
  importSound,
  library,
  looks,
  myDubs,
  mySounds,
  onboarding,
  reminder,
  reports,
  paywall,
  result,
  settings,
  sound,
  soundDetail,
  tabs,
  teleprompter,
  uploads,
  voice,
};
