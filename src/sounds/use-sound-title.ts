import { useSelector } from 'react-redux';
import type { Sound } from '../api/types';
import { selectLanguage } from '../settings/settings-slice';

export function useSoundTitle(sound: Sound): string {
  return sound.title[useSelector(selectLanguage)];
}
