/** The picker opens when it is mounted; the caller unmounts it in `onSelect` and `onCancel`. */
export interface DatePickerProps {
  title: string;
  /** With `year`, only the year of the selected date is meaningful. */
  mode: "date" | "time" | "year";
  initialValue: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onSelect: (value: Date) => void;
  onCancel: () => void;
}
