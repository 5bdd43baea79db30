import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { messageOf } from '@/domain/errors/AppError';
import { createObservable } from '@/lib/observable';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer: (confirmed: boolean) => void;
}

export interface Notice {
  tone: 'success' | 'info' | 'danger';
  message: string;
}

interface OverlayState {
  question: OpenQuestion | null;
  notice: Notice | null;
  /** The open sheets, topmost last. */
  sheets: string[];
}

const NOTICE_MS = { success: 3500, info: 5000, danger: 8000 };
const HAPTIC_TYPES = { success: NotificationFeedbackType.Success, danger: NotificationFeedbackType.Error };

const overlayState = createObservable<OverlayState>({ question: null, notice: null, sheets: [] });

const updateOverlays = (changes: Partial<OverlayState>) =>
  overlayState.set({ ...overlayState.get(), ...changes });

export const useOverlayState = () => useSyncExternalStore(overlayState.subscribe, overlayState.get);

export function registerSheet(id: string) {
  updateOverlays({ sheets: [...overlayState.get().sheets, id] });
  return () => updateOverlays({ sheets: overlayState.get().sheets.filter((other) => other !== id) });
}

export function confirm(question: Question) {
  overlayState.get().question?.answer(false);
  return new Promise<boolean>((resolve) => {
    function answer(confirmed: boolean) {
      updateOverlays({ question: null });
      resolve(confirmed);
    }
    updateOverlays({ question: { ...question, answer } });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

function showNotice(notice: Notice) {
  updateOverlays({ notice });
  AccessibilityInfo.announceForAccessibility(notice.message);
  if (Platform.OS !== 'web' && notice.tone !== 'info') void notificationAsync(HAPTIC_TYPES[notice.tone]);
  setTimeout(() => {
    if (overlayState.get().notice === notice) updateOverlays({ notice: null });
  }, NOTICE_MS[notice.tone]);
}

export const toast = {
  success: (message: string) => showNotice({ tone: 'success', message }),
  info: (message: string) => showNotice({ tone: 'info', message }),
  error: (error: unknown) =>
    showNotice({ tone: 'danger', message: typeof error === 'string' ? error : messageOf(error) }),
};
