import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant: 'primary' | 'danger' | 'outline';
}

export interface DialogRequest<Value> {
  title: string;
  message: string;
  choices: readonly DialogChoice<Value>[];
  /** The label of the button that dismisses the dialog without a choice. */
  cancelLabel: string;
}

export interface OpenDialog extends DialogRequest<unknown> {
  /** Closes the dialog with the choice at `choiceIndex`, or with none. */
  close: (choiceIndex?: number) => void;
}

export type DialogStore = StoreApi<{
  dialog: OpenDialog | null;
  /** Resolves to the chosen value, or to null when the dialog is dismissed or replaced by another. */
  showDialog: <Value>(request: DialogRequest<Value>) => Promise<Value | null>;
}>;

export function createDialogStore(): DialogStore {
  return createStore((set, get) => ({
    dialog: null,
    showDialog: <Value>(request: DialogRequest<Value>) =>
      new Promise<Value | null>((resolve) => {
        function close(choiceIndex = -1): void {
          set({ dialog: null });
          resolve(request.choices[choiceIndex]?.value ?? null);
        }
        get().dialog?.close();
        set({ dialog: { ...request, close } });
      }),
  }));
}
