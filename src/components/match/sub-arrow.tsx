import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';

export function SubArrow({ way }: { way: 'on' | 'off' }): ReactNode {
  return (
    <Icon name={way === 'on' ? 'arrow-up' : 'arrow-down'} tone={way === 'on' ? 'brand' : 'live'} size={14} />
  );
}
