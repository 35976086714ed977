export interface SliderProps {
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
  /** The value as users read it, such as "120%". */
  valueLabel?: string;
}
