/** Edits the date or the time of `value` on the Stockholm wall clock. Mount it to show it. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** BCP 47 tag for month and weekday names. */
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
  /** Called when a modal picker (Android) closes. An inline picker (iOS) never calls it. */
  onClose: () => void;
}
