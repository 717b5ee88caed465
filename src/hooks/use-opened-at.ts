import { useState } from 'react';

import { now } from '@/device/time';

/** The instant at which the component appeared. */
export function useOpenedAt(): number {
  return useState(now)[0];
}
