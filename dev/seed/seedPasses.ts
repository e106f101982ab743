import type { Firestore } from 'firebase-admin/firestore';

import type { Pass, PassInput } from '@domain';

import { formatQrPayload, HOUR_MS } from '@domain';

import type { Community, PassName, SeedContext, SeededPass } from './types';

import { getUnitId } from '../../admin/operations/unitIds';
import { issuePass } from '../../functions/src/operations/issuePass';
import { revokePass } from '../../functions/src/operations/revokePass';
import { signPass } from '../../functions/src/passCodes';
import { DEV_SIGNING_KEY } from '../functions/signingKey';

interface PassSample extends Pick<PassInput, 'requirePhoto' | 'type' | 'visitorName'> {
  description: string;
  unitLabel: string;
  /** The start and end of the validity window, relative to the current hour. */
  windowHours?: [number, number];
}

const PASS_SAMPLES: Record<PassName, PassSample> = {
  expired: {
    description: 'Expired',
    type: 'temporary',
    unitLabel: 'A-9',
    visitorName: 'Tom Becker',
    windowHours: [-72, -24],
  },
  inside: {
    description: 'Already inside',
    type: 'permanent',
    unitLabel: 'C-31',
    visitorName: 'Lena Weiss',
  },
  longName: {
    description: 'Long name',
    type: 'permanent',
    unitLabel: 'B-305',
    visitorName:
      'María de los Ángeles Guadalupe Fernández de Córdoba y Montemayor-Villaseñor de la Santísima Trinidad Etxeberria Olazábal',
  },
  notYetValid: {
    description: 'Not valid yet',
    type: 'temporary',
    unitLabel: 'D-4',
    visitorName: 'Ingrid Larsen',
    windowHours: [18, 66],
  },
  permanent: {
    description: 'Permanent',
    type: 'permanent',
    unitLabel: 'A-27',
    visitorName: 'Rosa Méndez',
  },
  photoRequired: {
    description: 'Photo required',
    requirePhoto: true,
    type: 'temporary',
    unitLabel: 'C-15',
    visitorName: 'Karim Mansour',
    windowHours: [-6, 30],
  },
  revoked: {
    description: 'Revoked',
    type: 'permanent',
    unitLabel: 'B-8',
    visitorName: 'Victor Hale',
  },
  single: {
    description: 'Single use',
    type: 'single',
    unitLabel: 'B-204',
    visitorName: 'Marta Gil',
    windowHours: [-3, 7],
  },
  temporary: {
    description: 'Temporary',
    type: 'temporary',
    unitLabel: 'A-12',
    visitorName: 'José Núñez',
    windowHours: [-56, 124],
  },
  used: {
    description: 'Already used',
    type: 'single',
    unitLabel: 'C-7',
    visitorName: 'Priya Nair',
    windowHours: [-7, 5],
  },
  watchlisted: {
    description: 'On the watchlist',
    type: 'permanent',
    unitLabel: 'D-18',
    visitorName: 'Raúl Ibarra',
  },
};

export interface SeededPasses {
  passes: Community['passes'];
  records: Record<PassName, Pass>;
}

export async function seedPasses(
  firestore: Firestore,
  context: SeedContext,
): Promise<SeededPasses> {
  const currentHourMs = context.nowMs - (context.nowMs % HOUR_MS);
  const passes: Record<string, SeededPass> = {};
  const records: Record<string, Pass> = {};

  for (const [name, sample] of Object.entries(PASS_SAMPLES)) {
    const { description, unitLabel, windowHours = [], ...input } = sample;
    const [validFrom, validTo] = windowHours.map((hours) => currentHourMs + hours * HOUR_MS);
    const { pass, qrText, shortCode } = await issuePass(
      { firestore, signingKey: DEV_SIGNING_KEY },
      { ...input, unitId: getUnitId(context.siteId, unitLabel), validFrom, validTo },
    );
    const { id: passId, visitorName } = pass;
    passes[name] = { description, passId, qrText, shortCode, unitLabel, visitorName };
    records[name] = name === 'revoked' ? await revokePass({ firestore }, passId) : pass;
  }
  return { passes, records } as SeededPasses;
}

export function createInvalidCodes({ id: passId, siteId }: Pass): Community['invalidCodes'] {
  const foreignPass = { passId: 'foreign-pass', siteId: 'las-palmas' };
  const foreignSignature = signPass(DEV_SIGNING_KEY, foreignPass.passId, foreignPass.siteId);
  return {
    foreign: {
      description: 'Another site',
      qrText: formatQrPayload({ ...foreignPass, signature: foreignSignature }),
    },
    forged: {
      description: 'Forged signature',
      qrText: formatQrPayload({
        passId,
        signature: signPass('another-key', passId, siteId),
        siteId,
      }),
    },
    malformed: { description: 'Not a pass', qrText: 'WIFI:S:Clubhouse;T:nopass;;' },
  };
}
