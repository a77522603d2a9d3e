import { createStore, type StoreApi } from 'zustand/vanilla';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface FeedbackState {
  toast: Toast | null;
  confirmation: Confirmation | null;
  openSheetCount: number;
  showToast(toast: Toast): void;
  dismissToast(): void;
  /** Asks the user, and resolves with true if they confirm. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  answerConfirmation(isConfirmed: boolean): void;
  /** Counts a modal sheet as open until the returned function is called. */
  registerOpenSheet(): () => void;
}

export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  let resolveConfirmation: ((isConfirmed: boolean) => void) | null = null;

  return createStore<FeedbackState>((set) => ({
    toast: null,
    confirmation: null,
    openSheetCount: 0,
    showToast: (toast) => set({ toast }),
    dismissToast: () => set({ toast: null }),

    confirm(confirmation) {
      resolveConfirmation?.(false);
      set({ confirmation });

      return new Promise((resolve) => {
        resolveConfirmation = resolve;
      });
    },

    registerOpenSheet() {
      set((state) => ({ openSheetCount: state.openSheetCount + 1 }));
      return () => set((state) => ({ openSheetCount: state.openSheetCount - 1 }));
    },

    answerConfirmation(isConfirmed) {
      set({ confirmation: null });
      resolveConfirmation?.(isConfirmed);
    },
  }));
}
