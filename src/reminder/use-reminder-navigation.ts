import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services/services-context';

/** Opens the sound of a tapped reminder. Call it from the screen at the bottom of the stack. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const { notifications } = useServices();
  useEffect(
    () =>
      notifications.subscribeToPress(soundId =>
        navigation.navigate('SoundDetail', { soundId }),
      ),
    [navigation, notifications],
  );
}
