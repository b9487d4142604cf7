import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import React, { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/Icon';
import { SURFACES } from '../../../components/surface-variants';
import { Text } from '../../../components/Text';
import { useDirection } from '../../../direction/direction';
import { DirectionView } from '../../../direction/DirectionView';
import { LeftToRightView } from '../../../direction/LeftToRightView';

const ACTIONS = [
  {
    name: 'rename',
    icon: Pencil,
    labelKey: 'mySounds.rename',
    surface: SURFACES.secondary,
  },
  {
    name: 'delete',
    icon: Trash,
    labelKey: 'common.delete',
    surface: SURFACES.destructive,
  },
] as const;

interface SwipeActionsProps {
  /** The list's row that is open or being swiped, which closes when another one opens. */
  openRowRef: React.RefObject<SwipeableMethods | null>;
  onAction(name: 'rename' | 'delete'): void;
  /** `isOpen` also holds during a swipe, whose release must not count as a press. */
  children(isOpen: boolean): React.ReactNode;
}

/** Reveals Rename and Delete at the row's end. */
export function SwipeActions({
  openRowRef,
  onAction,
  children,
}: SwipeActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const direction = useDirection();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  // The actions change sides with the direction, which would leave an open row empty.
  useEffect(() => {
    if (openRowRef.current === rowRef.current) {
      rowRef.current?.close();
    }
  }, [direction, openRowRef]);

  const renderActions = (): React.JSX.Element => (
    <DirectionView
      direction={direction}
      aria-hidden={!isOpen}
      className="flex-row"
    >
      {ACTIONS.map(({ name, icon, labelKey, surface }) => (
        <Pressable
          key={name}
          role="button"
          tabIndex={isOpen ? 0 : -1}
          onPress={() => {
            rowRef.current?.close();
            onAction(name);
          }}
          className={`min-w-[76px] items-center justify-center gap-1 px-2 active:opacity-70 ${surface.backgroundClass}`}
        >
          <Icon icon={icon} size={20} color={surface.contentColor} />
          <Text
            variant="caption"
            color={surface.contentColor}
            maxFontSizeMultiplier={1.3}
          >
            {t(labelKey)}
          </Text>
        </Pressable>
      ))}
    </DirectionView>
  );

  function handleOpen(): void {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
    }
    openRowRef.current = rowRef.current;
    setIsOpen(true);
  }

  function handleClose(): void {
    if (openRowRef.current === rowRef.current) {
      openRowRef.current = null;
    }
    setIsOpen(false);
  }

  const isRightToLeft = direction === 'rtl';
  // Swipeable positions and measures its actions for a left-to-right layout.
  return (
    <LeftToRightView>
      <Swipeable
        ref={rowRef}
        renderLeftActions={isRightToLeft ? renderActions : undefined}
        renderRightActions={isRightToLeft ? undefined : renderActions}
        overshootLeft={false}
        overshootRight={false}
        onSwipeableOpenStartDrag={handleOpen}
        onSwipeableWillOpen={handleOpen}
        onSwipeableWillClose={handleClose}
      >
        <DirectionView
          direction={direction}
          className="bg-background pe-2 ps-5"
        >
          {children(isOpen)}
        </DirectionView>
      </Swipeable>
    </LeftToRightView>
  );
}
