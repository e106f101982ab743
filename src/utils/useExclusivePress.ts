import { useRef, useState } from 'react';

/** May return a promise. The handler reports its own failures to the user. */
export type PressHandler = () => unknown;

interface ExclusivePress {
  handlePress: () => void;
  isRunning: boolean;
}

/** Ignores presses while the promise returned by `onPress` is pending. */
export function useExclusivePress(onPress: PressHandler | undefined): ExclusivePress {
  // The ref also blocks a second press that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function updateRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  function handlePress(): void {
    if (isRunningRef.current) {
      return;
    }
    const result = onPress?.();
    if (result instanceof Promise) {
      updateRunning(true);
      void result.finally(() => updateRunning(false));
    }
  }

  return { handlePress, isRunning };
}
