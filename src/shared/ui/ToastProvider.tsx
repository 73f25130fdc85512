import { createContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from '@/services/use-required-context';
import { joinMessage, type LabeledAction, type Message } from './Banner';

const BRIEF_DURATION_MS = 1500;
const DEFAULT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

export interface ToastOptions extends Message {
  action?: LabeledAction;
  /** For a confirmation over controls that are about to be used. */
  isBrief?: boolean;
}

function getDurationMs({ action, isBrief }: ToastOptions): number {
  if (action) return ACTION_DURATION_MS;
  return isBrief ? BRIEF_DURATION_MS : DEFAULT_DURATION_MS;
}

interface ToastControls {
  showToast(options: ToastOptions): void;
  hideToast(): void;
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
    hideToast: () => setToast(null),
  };

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(joinMessage(toast));
    const timer = setTimeout(() => setToast(null), getDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastControlsContext value={controls}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastControlsContext>
  );
}
