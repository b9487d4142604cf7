import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SoundMood } from '../api/types';
import type { SoundRef } from '../sounds/dubbable-sound';
import type { PickedVideo } from '../uploads/picked-video';

export type TabParamList = {
  Home: undefined;
  /** Passing `mood` resets the search and the other filters. */
  Library: { mood: SoundMood | null } | undefined;
  MySounds: undefined;
  MyDubs: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `replacedDubId` marks a retake of that unconfirmed dub. */
  Camera: { soundRef: SoundRef; replacedDubId?: string };
  /** The screen owns the files of `video`. Without `soundRef`, the user chooses a sound. */
  Upload: { video: PickedVideo; soundRef?: SoundRef; replacedDubId?: string };
  /** `isAdjusting` marks a saved dub that was opened from its player. */
  Result: { dubId: string; isAdjusting?: boolean };
  DubPlayer: { dubId: string };
  ImportSound: undefined;
  SoundDetail: { soundId: string };
  VoiceStudio: undefined;
  Dialogue: undefined;
  Settings: undefined;
  Licenses: undefined;
  /** `index` is the license's position in the list. */
  LicenseText: { index: number };
  /** Open it through `useProGate` to resume an action after a purchase. */
  Paywall: undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
