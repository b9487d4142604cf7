import React, { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../services/services-context';
import { createAppStore } from './create-app-store';

interface StoreProviderProps {
  children: React.ReactNode;
}

export function StoreProvider({
  children,
}: StoreProviderProps): React.JSX.Element {
  const services = useServices();
  const [{ store, startSagas }] = useState(() => createAppStore(services));
  useEffect(() => {
    const rootTask = startSagas();
    return () => rootTask.cancel();
  }, [startSagas]);
  return <Provider store={store}>{children}</Provider>;
}
