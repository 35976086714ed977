import { createContext } from 'react';
import type { Edge } from 'react-native-safe-area-context';

/** The safe-area edges that a Screen pads. The tab layout leaves out the edge that its bar covers. */
export const ScreenEdgesContext = createContext<Edge[]>(['top', 'right', 'bottom', 'left']);
