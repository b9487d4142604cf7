import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { GRADIENTS, type GradientName } from '../theme/gradients';
import { GradientSurface } from './GradientSurface';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  gradient: GradientName;
  size: number;
  isRound?: boolean;
}

/** A white icon on a gradient: sound covers, row icons and empty states. */
export function IconTile({
  icon,
  gradient,
  size,
  isRound = false,
}: IconTileProps): React.JSX.Element {
  const borderRadius = size * (isRound ? 0.5 : 0.27);
  return (
    <GradientSurface
      colors={GRADIENTS[gradient]}
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius }}
    >
      <Icon
        icon={icon}
        size={Math.round(size * (size > 48 ? 0.44 : 0.54))}
        color="white"
      />
    </GradientSurface>
  );
}
