export interface DateFieldProps {
  label: string;
  /** A plain date, "YYYY-MM-DD", which is the same day in every time zone. */
  value: string | null;
  onChange: (value: string | null) => void;
  error?: string;
}
