import type { ReactElement } from 'react';
import type { Action } from './action';
import { Button } from './Button';

/** The main action of a screen. Pass it to the `floating` prop of Screen. */
export function FloatingButton(props: Action): ReactElement {
  return <Button {...props} className="self-end py-4 shadow-floating" />;
}
