import type { handover as english } from '../en/handover';
import type { Translation } from '../types';

export const handover: Translation<typeof english> = {
  figures: {
    denialCount: 'Denegados',
    entryCount: 'Entradas',
    exitCount: 'Salidas',
    insideCount: 'Siguen dentro',
    openIncidentCount: 'Incidentes abiertos',
    pendingCount: 'Pendientes',
  },
  note: {
    label: 'Nota para el siguiente guardia',
    placeholder: 'Lo que deba saber o vigilar',
    queued: 'Tu nota está por sincronizarse',
    saveFailed: 'No se pudo guardar la nota, así que tu sesión sigue abierta. Inténtalo de nuevo.',
    sent: 'Tu nota está lista para el siguiente guardia',
  },
  received: {
    acknowledge: 'Entendido',
    figures: 'Su turno',
    title: 'Relevo de {{name}}',
    written: 'Escrita {{time}}',
  },
  shiftStart: 'Inicio del turno: {{time}} · {{duration}}',
  title: 'Fin del turno',
};
