import type { ComponentType } from "react";
import type { SwitchProps } from "react-native";

export interface DateFieldProps {
  /** The accessible name. */
  label: string;
  value: Date;
  /** Receives a date on the chosen local day; its time of day is unspecified. */
  onChange: (date: Date) => void;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** The input controls that the platform draws. */
export interface Controls {
  DateField: ComponentType<DateFieldProps>;
  Switch: ComponentType<SwitchProps>;
}
