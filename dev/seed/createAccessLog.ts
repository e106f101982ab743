import { randomUUID } from 'node:crypto';

import type { AccessEvent, Pass, Visit, VisitEntry } from '@domain';

import { applyExit, createEntryEvent, createExitEvent, createVisit, MINUTE_MS } from '@domain';

import type { PassName, SeedContext } from './types';

import { getUnitId } from '../../admin/operations/unitIds';
import { OCCUPIED_UNIT_LABELS } from './units';

type Visitor = [visitorName: string, plate?: string];

const VISITORS_INSIDE: Visitor[] = [
  ['Samuel Osei', 'PXD-118'],
  ['Hana Kim', '4RZ-907'],
  ['Lucía Paredes'],
  ['Ethan Walsh', 'MNB-274'],
  ['Fatima Zahra', 'GTR-615'],
  ['Andrés Molina', '8KD-340'],
  ['Chloé Martin'],
  ['Wei Zhang', 'HLP-902'],
  ['Olga Ivanova', 'RSE-771'],
  ['Mateo Ruiz'],
  ['Grace Adeyemi', '2WN-486'],
  ['Paolo Ricci', 'DKT-053'],
  ['Sofía Herrera'],
  ['Arjun Mehta', 'BVC-839'],
  ['Nora Lindqvist', '6YP-127'],
  ['Tomás Vega', 'ZFA-668'],
];

const RETURNING_VISITORS: Visitor[] = [
  ['Elif Demir', '34-ED771'],
  ['Omar Haddad', 'JQA-550'],
  ['Carlos Peña', 'TRK-9041'],
  ['Yuki Tanaka'],
  ['Beatriz Salas', 'LNE-204'],
  ['Jonas Keller', '5MC-713'],
  ['Aisha Bello'],
  ['Diego Fuentes', 'WPR-386'],
  ['Emma Clarke', 'CUX-941'],
  ['Iván Soto', '9BH-462'],
  ['Mei Lin'],
];

const CLOSED_VISIT_COUNT = 33;
const OVERRIDE_NOTE = 'Host confirmed by phone';

export interface AccessLog {
  /** The second, offline entry on the used single-use pass. */
  conflictingVisit: Visit;
  events: AccessEvent[];
  usedAt: number;
  visits: Visit[];
}

/** Builds two days of visits and events that end at `context.nowMs`. */
export function createAccessLog(context: SeedContext, passes: Record<PassName, Pass>): AccessLog {
  const conflictingVisit = {
    ...createPassVisit(context, passes.used, 316),
    verifiedOffline: true,
  };
  const firstUse = closeVisit(context, createPassVisit(context, passes.used, 322), 150);
  const visits = [
    ...VISITORS_INSIDE.map((visitor, index) =>
      createWalkIn(context, visitor, index, 4 + index * 7 + index ** 2),
    ),
    // Longer than the default limit of 12 h, so it is an overstay.
    createWalkIn(context, ['Rui Costa', 'VAN-310'], 3, 820),
    createPassVisit(context, passes.inside, 38),
    conflictingVisit,
    firstUse,
    closeVisit(context, createPassVisit(context, passes.permanent, 1840, 'RMZ-207'), 410),
    closeVisit(context, createPassVisit(context, passes.temporary, 1510, '7HT-220'), 95),
    ...createClosedWalkIns(context),
  ];
  const events = [
    ...visits.map(createEntryEvent),
    ...visits.filter(({ state }) => state === 'exited').map(createExitEvent),
    createDenial(context, passes.expired, 9, 'expired'),
    createDenial(context, passes.revoked, 204, 'revoked'),
    createDenial(context, passes.photoRequired, 290, 'no_identification'),
    createDenial(context, passes.notYetValid, 1395, 'not_yet_valid'),
  ];
  return { conflictingVisit, events, usedAt: firstUse.entryAt, visits };
}

/** Two thirds are spread over today, the others over yesterday's daytime. */
function createClosedWalkIns(context: SeedContext): Visit[] {
  return Array.from({ length: CLOSED_VISIT_COUNT }, (_, index) => {
    const visitorIndex = index % RETURNING_VISITORS.length;
    const minutesAgo = index < 22 ? 33 + index * 21 : 1100 + (index - 22) * 67;
    const visitor = RETURNING_VISITORS[visitorIndex] as Visitor;
    const visit = createWalkIn(context, visitor, visitorIndex, minutesAgo);
    return closeVisit(context, visit, 12 + ((index * 17) % 60));
  });
}

function createWalkIn(
  context: SeedContext,
  [visitorName, plate]: Visitor,
  visitorIndex: number,
  minutesAgo: number,
): Visit {
  const unitLabel = OCCUPIED_UNIT_LABELS[
    (visitorIndex * 5) % OCCUPIED_UNIT_LABELS.length
  ] as string;
  const isOverride = visitorIndex % 5 === 2;
  return createSampleVisit(context, minutesAgo, {
    approval: isOverride ? 'override' : 'host',
    companions: plate ? (visitorIndex + 1) % 3 : 0,
    overrideNote: isOverride ? OVERRIDE_NOTE : undefined,
    plate,
    unitId: getUnitId(context.siteId, unitLabel),
    unitLabel,
    visitorName,
  });
}

function createPassVisit(
  context: SeedContext,
  pass: Pass,
  minutesAgo: number,
  plate?: string,
): Visit {
  const { id: passId, unitId, unitLabel, visitorName } = pass;
  return createSampleVisit(
    context,
    minutesAgo,
    { approval: 'pass', companions: 0, passId, plate, unitId, unitLabel, visitorName },
    pass,
  );
}

function createSampleVisit(
  { nowMs, staff }: SeedContext,
  minutesAgo: number,
  fields: Omit<VisitEntry, 'entryAt' | 'id' | 'verifiedOffline'>,
  pass?: Pass,
): Visit {
  const entryAt = nowMs - minutesAgo * MINUTE_MS;
  const guard = minutesAgo % 3 === 0 ? staff.secondGuard : staff.guard;
  const entry = { ...fields, entryAt, id: randomUUID(), verifiedOffline: false };
  return { ...createVisit(entry, guard, pass), receivedAt: entryAt };
}

function closeVisit({ staff }: SeedContext, visit: Visit, durationMinutes: number): Visit {
  const exitAt = visit.entryAt + durationMinutes * MINUTE_MS;
  return applyExit(visit, { exitAt, id: randomUUID(), visitId: visit.id }, staff.guard);
}

function createDenial(
  { nowMs, siteId, staff }: SeedContext,
  pass: Pass,
  minutesAgo: number,
  reason: AccessEvent['reason'],
): AccessEvent {
  return {
    at: nowMs - minutesAgo * MINUTE_MS,
    guardId: staff.guard.userId,
    guardName: staff.guard.displayName,
    id: randomUUID(),
    movement: 'denied',
    passId: pass.id,
    passType: pass.type,
    reason,
    siteId,
    unitId: pass.unitId,
    unitLabel: pass.unitLabel,
    visitorName: pass.visitorName,
  };
}
