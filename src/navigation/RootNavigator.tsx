import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React, { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { useDirection } from '../direction/direction';
import {
  relaunchRequested,
  selectLaunchStatus,
} from '../lifecycle/lifecycle-slice';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { CrashScreen } from '../screens/crash/CrashScreen';
import { DialogueScreen } from '../screens/dialogue/DialogueScreen';
import { DubPlayerScreen } from '../screens/dub-player/DubPlayerScreen';
import { LicensesScreen } from '../screens/licenses/LicensesScreen';
import { LicenseTextScreen } from '../screens/licenses/LicenseTextScreen';
import { ImportSoundScreen } from '../screens/import-sound/ImportSoundScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { DeletionScreen } from '../screens/settings/DeletionScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SoundDetailScreen } from '../screens/sound-detail/SoundDetailScreen';
import { UploadScreen } from '../screens/upload/UploadScreen';
import { VoiceStudioScreen } from '../screens/voice-studio/VoiceStudioScreen';
import { selectHasFinishedOnboarding } from '../settings/settings-slice';
import { usePalette } from '../theme/theme';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): React.JSX.Element | null {
  const dispatch = useDispatch();
  const launchStatus = useSelector(selectLaunchStatus);
  const hasFinishedOnboarding = useSelector(selectHasFinishedOnboarding);
  const direction = useDirection();
  const isMotionReduced = useReducedMotion();
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  if (launchStatus === 'loading') {
    return null;
  }
  if (launchStatus === 'failed') {
    return <CrashScreen onRestart={() => dispatch(relaunchRequested())} />;
  }
  if (launchStatus !== 'ready') {
    return <DeletionScreen hasFailed={launchStatus === 'deletionFailed'} />;
  }
  return (
    <NavigationContainer theme={theme} direction={direction}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
      >
        {hasFinishedOnboarding ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="SoundDetail" component={SoundDetailScreen} />
            <Stack.Screen
              name="Camera"
              component={CameraScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen
              name="Result"
              component={ResultScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Upload" component={UploadScreen} />
            <Stack.Screen
              name="ImportSound"
              component={ImportSoundScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="DubPlayer" component={DubPlayerScreen} />
            <Stack.Screen name="VoiceStudio" component={VoiceStudioScreen} />
            <Stack.Screen name="Dialogue" component={DialogueScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="LicenseText" component={LicenseTextScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{
                animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
              }}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
