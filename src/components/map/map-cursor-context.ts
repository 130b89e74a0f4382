import { createContext } from 'react';

import type { Position } from '@/domain/route/route-geometry';

/** The position that the chart reads out. As a context, it moves the marker and not the whole map. */
export const MapCursorContext = createContext<Position | null>(null);
