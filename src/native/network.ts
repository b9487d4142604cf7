import NetInfo from '@react-native-community/netinfo';
import { createBuildSettings } from 'lipcue-native';
import { NativeModules } from 'react-native';
import type { Network } from '../services/network';

const DEVELOPMENT_API_PORT = 8787;

function getMetroHostname(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  // A debug build that found no Metro runs its embedded bundle from a file URL.
  return new URL(scriptURL).hostname || 'localhost';
}

function getApiUrl(): string {
  const { apiUrl } = createBuildSettings();
  if (__DEV__ && apiUrl === '') {
    return `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`;
  }
  return apiUrl.replace(/\/+$/, '');
}

export function createNetwork(): Network {
  // By default, NetInfo polls a third-party address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiUrl: getApiUrl(),
    fetch: request => fetch(request),
    subscribeToStatus: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
