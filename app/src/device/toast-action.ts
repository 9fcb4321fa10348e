export interface ToastAction {
  label: string;
  onPress: () => void;
}

/** Long enough to read and reach "Undo". */
export const TOAST_MS = 8000;
