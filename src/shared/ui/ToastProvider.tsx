import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '@/services/use-required-context';
import { joinMessage, type LabeledAction, type Message } from './Banner';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

export interface ToastOptions extends Message {
  action?: LabeledAction;
}

interface ToastControls {
  showToast(options: ToastOptions): void;
  /** Hides the current toast if it has an action. */
  hideActionToast(): void;
}

export const CurrentToastContext = createContext<ToastOptions | null>(null);
const ToastControlsContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastControlsContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const controls: ToastControls = {
    showToast: setToast,
    hideActionToast: () => setToast((currentToast) => (currentToast?.action ? null : currentToast)),
  };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(joinMessage(toast));
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}
