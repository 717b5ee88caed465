import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  color?: string;
}

export function Icon({ name, size = 20, tone = 'ink', color }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
