import type { IconName } from './Icon';

/** A button that a container, such as a banner or an empty state, renders for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}
