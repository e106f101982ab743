import { v4 as createUuid } from 'uuid';

import type { Unsubscribe } from '@/device';

import { selectPass } from '@/store';

import type { AdmissionOutcome } from '../records/admitVisitor';
import type { Services } from '../types';
import type { Validations } from './getCurrentResult';
import type { AdmissionDetails, DenialDetails } from './scanRecords';
import type { AdmissibleResult, ValidationResult } from './validationResult';

import { admitVisitor } from '../records/admitVisitor';
import { recordDenial } from '../records/recordDenial';
import { getCurrentResult } from './getCurrentResult';
import { createPassAdmission, createPassDenial } from './scanRecords';
import { startValidation } from './startValidation';
import { getCanonicalCode } from './validateOnline';
import { isAdmissible, isSameResult, isScanRejection } from './validationResult';

const EXPIRY_CHECK_INTERVAL_MS = 1000;

export interface ScanState {
  /** The progress of the automatic denied event of a rejection. */
  denialState: 'failed' | 'none' | 'recorded' | 'saving';
  /** Leaves `open` with Admit or Deny, and returns to it when the action did not happen. */
  phase: 'closed' | 'open' | 'saving';
  result: ValidationResult;
}

/** One code, from its validation to its visit or its denied event. */
export interface Scan {
  /** Resolves to null when the result no longer allows entry. Rejects when storage fails. */
  admitEntry(details: AdmissionDetails): Promise<AdmissionOutcome | null>;
  /** Resolves to false when the result no longer allows a decision. Rejects when storage fails. */
  denyEntry(details: DenialDetails): Promise<boolean>;
  getState(): ScanState;
  /** The id of the one visit or denied event, so that a repeated write is deduplicated. */
  recordId: string;
  /** Stores the denied event of a rejection, unless it is stored already. Never rejects. */
  recordRejection(): Promise<void>;
  /** Validates the code again after an `unverified` result. */
  retryValidation(): void;
  /** Returns the function to call when the guard leaves. */
  startChecks(): Unsubscribe;
  subscribe(listener: () => void): Unsubscribe;
}

export function createScan(services: Services, text: string): Scan {
  const { clock, device, store } = services;
  const code = getCanonicalCode(text);
  const recordId = createUuid();
  const listeners = new Set<() => void>();
  let state: ScanState = { denialState: 'none', phase: 'open', result: { status: 'checking' } };
  let validations: Validations = { canCacheDecide: false, isAnswerOutstanding: false };
  let attemptedPlate: string | undefined;
  let stopValidation: Unsubscribe | undefined;

  function updateState(changes: Partial<ScanState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  // The result is fixed during Admit, whose own consumed mark would reject it, and once logged.
  function refreshResult(): void {
    if (state.phase !== 'open' || state.denialState !== 'none') {
      return;
    }
    const result = getCurrentResult(store.getState(), validations, clock.getNowMs());
    if (!isSameResult(result, state.result)) {
      updateState({ result });
    }
    if (!validations.isAnswerOutstanding) {
      void recordRejection();
    }
  }

  async function recordRejection(): Promise<void> {
    const { denialState, result } = state;
    if (result.status !== 'rejected' || denialState === 'saving' || denialState === 'recorded') {
      return;
    }
    updateState({ denialState: 'saving' });
    try {
      await saveDenial({ plate: attemptedPlate, reason: result.reason });
      updateState({ denialState: 'recorded' });
    } catch {
      updateState({ denialState: 'failed' });
    }
  }

  function saveDenial(details: DenialDetails): Promise<void> {
    const { pass } = state.result;
    const verifiedOffline = pass && !validations.online;
    return recordDenial(
      services,
      createPassDenial(pass, { ...details, id: recordId, verifiedOffline }),
    );
  }

  function validateCode(isRetry: boolean): void {
    stopValidation?.();
    stopValidation = startValidation(services, { isRetry, text }, (nextValidations) => {
      validations = nextValidations;
      refreshResult();
    });
  }

  /** Validates again, and enters the phase `saving` if the result is still admissible. */
  function beginDecision(): AdmissibleResult | null {
    refreshResult();
    const { phase, result } = state;
    if (phase !== 'open' || !isAdmissible(result)) {
      return null;
    }
    updateState({ phase: 'saving' });
    return result;
  }

  function endDecision(isSaved: boolean): void {
    updateState({ phase: isSaved ? 'closed' : 'open' });
    refreshResult();
  }

  async function admitEntry(details: AdmissionDetails): Promise<AdmissionOutcome | null> {
    const result = beginDecision();
    if (!result || !code) {
      return null;
    }
    let admission: AdmissionOutcome | undefined;
    try {
      const fields = { ...details, code, id: recordId };
      admission = await admitVisitor(services, createPassAdmission(result, fields));
      if (admission.outcome === 'rejected' && isScanRejection(admission.problem)) {
        const pass = selectPass(store.getState(), result.pass.id);
        updateState({ result: { pass, reason: admission.problem, status: 'rejected' } });
        attemptedPlate = details.plate;
        await recordRejection();
      }
      return admission;
    } finally {
      endDecision(admission?.outcome === 'admitted');
    }
  }

  async function denyEntry(details: DenialDetails): Promise<boolean> {
    if (!beginDecision()) {
      return false;
    }
    try {
      await saveDenial(details);
    } catch (error) {
      endDecision(false);
      throw error;
    }
    endDecision(true);
    return true;
  }

  function startChecks(): Unsubscribe {
    const expiryTimer = setInterval(refreshResult, EXPIRY_CHECK_INTERVAL_MS);
    const subscriptions = [
      store.subscribe(refreshResult),
      // The process may not be resumed, so the background counts as leaving.
      device.appState.subscribe((visibility) =>
        visibility === 'background' ? void recordRejection() : refreshResult(),
      ),
    ];
    validateCode(false);
    return () => {
      clearInterval(expiryTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopValidation?.();
      void recordRejection();
    };
  }

  return {
    admitEntry,
    denyEntry,
    getState: () => state,
    recordId,
    recordRejection,
    retryValidation: () => validateCode(true),
    startChecks,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
