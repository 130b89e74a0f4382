import { createContext, type ReactNode, use, useState } from 'react';

import type { ChartSample } from '@/domain/route-detail/chart-samples';

import { MapCursorContext } from '../map/map-cursor-context';

const CursorIndexContext = createContext(0);
const SetCursorIndexContext = createContext<((index: number) => void) | null>(null);

interface ChartCursorProviderProps {
  samples: ChartSample[];
  children: ReactNode;
}

/** Holds the index of the sample being read out. A change re-renders only the contexts' readers. */
export function ChartCursorProvider({ samples, children }: ChartCursorProviderProps) {
  const [storedIndex, setIndex] = useState(0);
  // Removing a stop can leave fewer samples.
  const index = Math.min(storedIndex, samples.length - 1);
  return (
    <SetCursorIndexContext value={setIndex}>
      <CursorIndexContext value={index}>
        <MapCursorContext value={samples[index] ?? null}>{children}</MapCursorContext>
      </CursorIndexContext>
    </SetCursorIndexContext>
  );
}

export function useCursorIndex(): number {
  return use(CursorIndexContext);
}

export function useSetCursorIndex(): (index: number) => void {
  const setIndex = use(SetCursorIndexContext);
  if (!setIndex) throw new Error('useSetCursorIndex requires a ChartCursorProvider.');
  return setIndex;
}
