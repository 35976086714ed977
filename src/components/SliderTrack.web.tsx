import type { ReactElement } from 'react';
import type { SliderProps } from './slider-props';

/** The slider library's web version cannot be operated with a keyboard. */
export function SliderTrack(props: SliderProps): ReactElement {
  return (
    <input
      type="range"
      aria-label={props.label}
      aria-valuetext={props.valueLabel}
      value={props.value}
      min={props.minimum}
      max={props.maximum}
      step={props.step}
      onChange={(event) => props.onChange(event.target.valueAsNumber)}
      className="h-target w-full cursor-pointer rounded-field accent-primary outline-2 outline-primary focus-visible:outline"
    />
  );
}
