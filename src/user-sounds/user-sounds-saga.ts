import { call, put, type SagaGenerator } from 'typed-redux-saga';
import { getServices } from '../services/saga-effects';
import { readUserSounds } from './user-sound-storage';
import { userSoundsLoaded } from './user-sounds-slice';

export function* loadUserSounds(): SagaGenerator<void> {
  const services = yield* getServices();
  yield* put(userSoundsLoaded(yield* call(readUserSounds, services)));
}
