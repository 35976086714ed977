import type { Edge } from 'react-native-safe-area-context';

export const TABS = [
  { routeName: 'index', href: '/', labelKey: 'tabs.home', icon: 'home' },
  { routeName: 'setlists', href: '/setlists', labelKey: 'tabs.setlists', icon: 'queue-music' },
  { routeName: 'library', href: '/library', labelKey: 'tabs.library', icon: 'auto-stories' },
  { routeName: 'search', href: '/search', labelKey: 'tabs.search', icon: 'search' },
] as const;

export type Tab = (typeof TABS)[number];

export const EDGES_BESIDE_RAIL: Edge[] = ['top', 'right', 'bottom'];
export const EDGES_ABOVE_BAR: Edge[] = ['top', 'right', 'left'];
