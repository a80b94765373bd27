import type { IconName } from "@/constants/icons";

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the item is one of a set of choices and shows a checkmark if true. */
  isChecked?: boolean;
  isDestructive?: boolean;
}

export interface ActionMenuOptions {
  title?: string;
  items: MenuItem[];
}

export interface PromptOptions {
  title: string;
  message?: string;
  /** The field's accessible name and placeholder. */
  fieldLabel: string;
  confirmLabel: string;
  initialValue?: string;
  isPassword?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  showActionMenu(options: ActionMenuOptions): void;
  /** Resolves to the untrimmed text, or to null when the user cancels. */
  promptText(options: PromptOptions): Promise<string | null>;
}
