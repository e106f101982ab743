import type { Unsubscribe } from '@/device';

import { selectIsOffline } from '@/store';

import type { Services } from '../types';
import type { Validations } from './getCurrentResult';

import { validateOffline } from './validateOffline';
import { getCanonicalCode, validateOnline } from './validateOnline';

const SERVER_ANSWER_TIMEOUT_MS = 2000;

/**
 * Validates `text` against the cache and the server in parallel, and reports each step. The request
 * is sent even when the phone is offline. With `isRetry`, the result waits for it, so that Retry
 * has a visible effect.
 */
export function startValidation(
  services: Services,
  { isRetry, text }: { isRetry: boolean; text: string },
  onChange: (validations: Validations) => void,
): Unsubscribe {
  const code = getCanonicalCode(text);
  let validations: Validations = { canCacheDecide: false, isAnswerOutstanding: code !== null };
  let isStopped = false;

  function updateValidations(changes: Partial<Validations>): void {
    validations = { ...validations, ...changes };
    if (!isStopped) {
      onChange(validations);
    }
  }

  const timer = setTimeout(
    () => updateValidations({ canCacheDecide: true }),
    SERVER_ANSWER_TIMEOUT_MS,
  );
  const isKnownOffline = !isRetry && selectIsOffline(services.store.getState());
  updateValidations({ canCacheDecide: code === null || isKnownOffline });
  void validateOffline(services, text).then((offline) => updateValidations({ offline }));
  if (code) {
    void validateOnline(services, code).then((online) =>
      updateValidations({ canCacheDecide: true, isAnswerOutstanding: false, online }),
    );
  }

  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
