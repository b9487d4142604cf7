import { useNavigation } from '@react-navigation/native';
import { useProGate } from '../../../billing/use-pro-gate';
import type { UserSound } from '../../../user-sounds/user-sound';

const ROUTES_BY_KIND = {
  ai_line: 'VoiceStudio',
  ai_dialogue: 'Dialogue',
  imported: 'ImportSound',
} as const;

/** Returns a function that opens the screen that makes a kind of sound, through Paywall for a free user. */
export function useOpenCreator(): (kind: UserSound['kind']) => void {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  return kind => runWithPro(() => navigation.navigate(ROUTES_BY_KIND[kind]));
}
