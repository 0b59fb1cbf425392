import { useMemo } from 'react';

import { type Format, formatIn } from '@/lib/format';

import { useMe } from './useMe';

export function useFormat(): Format {
  const { distanceUnit, pressureUnit } = useMe();
  return useMemo(() => formatIn({ distanceUnit, pressureUnit }), [distanceUnit, pressureUnit]);
}
