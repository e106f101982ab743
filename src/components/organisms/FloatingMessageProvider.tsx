import type { ReactElement, ReactNode } from 'react';

import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/assets/theme';

import type { FloatingMessage } from './FloatingMessageView';

import { FloatingMessageView } from './FloatingMessageView';

/** Replaces the current message. Null only removes it. */
export type ShowFloatingMessage = (message: FloatingMessage | null) => void;

interface HostState {
  activeHostId?: string;
  /** Returns the function that removes the host. */
  addHost?: (hostId: string) => () => void;
  messageView?: ReactNode;
}

const FloatingMessageContext = createContext<null | ShowFloatingMessage>(null);
const HostContext = createContext<HostState>({});

export function FloatingMessageProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<FloatingMessage | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const showMessage = useCallback<ShowFloatingMessage>((nextMessage) => {
    setMessage(nextMessage);
    if (nextMessage) {
      const { description, title } = nextMessage;
      AccessibilityInfo.announceForAccessibility(description ? `${title}. ${description}` : title);
    }
  }, []);

  const addHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  const messageView = message && (
    <FloatingMessageView message={message} onHide={() => setMessage(null)} />
  );

  return (
    <FloatingMessageContext value={showMessage}>
      <HostContext value={{ activeHostId: hostIds.at(-1), addHost, messageView }}>
        {children}
      </HostContext>
    </FloatingMessageContext>
  );
}

/**
 * Shows the current message over the content that follows it. The host that mounted last shows it,
 * so a sheet or an overlay with its own host does not cover the message.
 */
export function FloatingMessageHost(): ReactElement {
  const hostId = useId();
  const { activeHostId, addHost, messageView } = useContext(HostContext);
  useEffect(() => addHost?.(hostId), [addHost, hostId]);

  return (
    <View pointerEvents="none" style={styles.host}>
      {hostId === activeHostId && messageView}
    </View>
  );
}

/** A host under the screen's header, clear of the panic control and the footer's main action. */
export function ScreenMessageHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View pointerEvents="none" style={[styles.screenHost, { top: insets.top + sizes.header }]}>
      <FloatingMessageHost />
    </View>
  );
}

export function useFloatingMessage(): ShowFloatingMessage {
  const showMessage = useContext(FloatingMessageContext);
  if (!showMessage) {
    throw new Error('useFloatingMessage requires a FloatingMessageProvider ancestor');
  }
  return showMessage;
}

const styles = StyleSheet.create({
  host: { zIndex: 1 },
  screenHost: { bottom: 0, left: 0, position: 'absolute', right: 0 },
});
