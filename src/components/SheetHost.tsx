import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import React, { createContext, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';

const OpenCountSetterContext = createContext<
  React.Dispatch<React.SetStateAction<number>>
>(() => {});

interface SheetHostProps {
  children: React.ReactNode;
}

/** Shows sheets above `children`, which a screen reader cannot reach while one is open. */
export function SheetHost({ children }: SheetHostProps): React.JSX.Element {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountSetterContext.Provider value={setOpenCount}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent the native screens when `aria-hidden` changes. */}
        <View
          collapsable={false}
          aria-hidden={openCount > 0}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenCountSetterContext.Provider>
  );
}

export function useHideScreens(isHidden: boolean): void {
  const setOpenCount = useContext(OpenCountSetterContext);
  useEffect(() => {
    if (isHidden) {
      setOpenCount(count => count + 1);
      return () => setOpenCount(count => count - 1);
    }
  }, [isHidden, setOpenCount]);
}
