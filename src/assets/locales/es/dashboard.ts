import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../types';

export const dashboard: Translation<typeof english> = {
  actions: {
    incident: 'Incidente',
    logExit: 'Registrar salida',
    manualEntry: 'Entrada manual',
    scan: 'Escanear',
    scanHint: 'Revisa el pase QR del visitante',
  },
  counters: {
    activeAlerts: 'Alertas activas',
    entriesToday: 'Entradas hoy',
    exitsToday: 'Salidas hoy',
    supervisorAlerts: 'Alertas de supervisor',
    unavailable: 'No disponible sin conexión',
    visitorsInside: 'Visitas dentro',
  },
  noActivityHint: 'Aquí verás entradas y salidas.',
  noActivityTitle: 'Sin actividad reciente',
  notDownloaded: 'Los datos del sitio aún no están en el teléfono. Conéctate para descargarlos.',
  sync: {
    failed_one: '{{count}} con error',
    failed_other: '{{count}} con error',
    hint: 'Abre los pendientes',
    needs_password: 'En pausa',
    offline: 'Sin conexión',
    pending_one: '{{count}} pendiente',
    pending_other: '{{count}} pendientes',
    synced: 'Al día',
    syncing: 'Actualizando',
  },
};
