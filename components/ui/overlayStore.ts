import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { messageOf } from '@/domain/errors/AppError';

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

let state: OverlayState = { question: null, notice: null, sheets: [] };
const listeners = new Set<() => void>();

function update(change: Partial<OverlayState>) {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useOverlayState = () => useSyncExternalStore(subscribe, () => state);

export function registerSheet(id: string) {
  update({ sheets: [...state.sheets, id] });
  return () => update({ sheets: state.sheets.filter((other) => other !== id) });
}

export function confirm(question: Question) {
  state.question?.answer(false);
  return new Promise<boolean>((resolve) => {
    function answer(confirmed: boolean) {
      update({ question: null });
      resolve(confirmed);
    }
    update({ question: { ...question, answer } });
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
  update({ notice });
  AccessibilityInfo.announceForAccessibility(notice.message);
  if (Platform.OS !== 'web' && notice.tone !== 'info') void notificationAsync(HAPTIC_TYPES[notice.tone]);
  setTimeout(() => {
    if (state.notice === notice) update({ notice: null });
  }, NOTICE_MS[notice.tone]);
}

export const toast = {
  success: (message: string) => showNotice({ tone: 'success', message }),
  info: (message: string) => showNotice({ tone: 'info', message }),
  error: (error: unknown) =>
    showNotice({ tone: 'danger', message: typeof error === 'string' ? error : messageOf(error) }),
};
