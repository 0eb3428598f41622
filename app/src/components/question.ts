export interface Question {
  title: string;
  message: string;
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  danger?: boolean;
}
