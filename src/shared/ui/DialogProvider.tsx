import { createContext, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRequiredContext } from '@/services/use-required-context';
import { Dialog, type DialogOptions } from './Dialog';

/** Resolves to whether the user confirmed. */
type ShowDialog = (options: DialogOptions) => Promise<boolean>;

interface DialogRequest {
  options: DialogOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ShowDialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(ShowDialogContext, 'DialogProvider');
}

/** Wraps each route, since an iOS modal would cover a dialog at the root. The newest request is shown first. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [requests, setRequests] = useState<DialogRequest[]>([]);
  const currentRequest = requests.at(-1);

  const showDialog: ShowDialog = (options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequests((pendingRequests) => [...pendingRequests, { options, resolve }]));
  };

  function closeDialog(isConfirmed: boolean): void {
    setRequests((pendingRequests) => pendingRequests.filter((request) => request !== currentRequest));
    currentRequest?.resolve(isConfirmed);
  }

  return (
    <ShowDialogContext value={showDialog}>
      <View aria-hidden={currentRequest !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {currentRequest && (
        <Dialog key={currentRequest.options.title} {...currentRequest.options} onClose={closeDialog} />
      )}
    </ShowDialogContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
