import React from 'react';
import { Screen } from '../../components/Screen';
import type { Dub } from '../dub';
import { useDub } from '../dub-hooks';
import { GalleryPermissionSheet } from './GalleryPermissionSheet';

interface DubScreenProps {
  dubId: string;
  children(dub: Dub): React.ReactNode;
}

/** A dark screen about one dub. It is blank while it closes after the dub's deletion. */
export function DubScreen({
  dubId,
  children,
}: DubScreenProps): React.JSX.Element {
  const dub = useDub(dubId);
  return (
    <Screen isAlwaysDark>
      {dub && children(dub)}
      <GalleryPermissionSheet />
    </Screen>
  );
}
