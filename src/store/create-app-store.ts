import { configureStore, Tuple, type Store } from '@reduxjs/toolkit';
import createSagaMiddleware, { type Task } from 'redux-saga';
import type { Services } from '../services/services';
import { rootReducer } from './root-reducer';
import { runRootSaga } from './root-saga';

export interface AppStore {
  store: Store<ReturnType<typeof rootReducer>>;
  startSagas(): Task;
}

export function createAppStore(services: Services): AppStore {
  const sagaMiddleware = createSagaMiddleware({ context: { services } });
  const store = configureStore({
    reducer: rootReducer,
    middleware: () => new Tuple(sagaMiddleware),
  });
  return { store, startSagas: () => sagaMiddleware.run(runRootSaga) };
}
