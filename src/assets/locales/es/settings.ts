import type { settings as english } from '../en/settings';
import type { Translation } from '../types';

export const settings: Translation<typeof english> = {
  appearance: { dark: 'Oscura', light: 'Clara', system: 'La del teléfono', title: 'Apariencia' },
  biometrics: {
    disabled: 'Para desbloquear necesitas contraseña y conexión',
    title: 'Desbloqueo biométrico',
    unavailable: 'No está configurado en este teléfono',
  },
  language: { en: 'English', es: 'Español', system: 'El del teléfono', title: 'Idioma' },
  pending: {
    attempts_one: '{{count}} intento',
    attempts_other: '{{count}} intentos',
    dismiss: 'Descartar',
    dismissConfirm: 'Borrar registro',
    dismissed: 'Registro borrado',
    dismissMessage:
      'El servidor no aceptó este registro. Al descartarlo se borra del teléfono para siempre, así que avisa a tu supervisor.',
    dismissTitle: '¿Descartar este registro?',
    emptyHint: 'Lo que registres sin conexión espera aquí hasta que se envíe.',
    emptyTitle: 'Nada por sincronizar',
    errors: {
      photo_missing: 'La foto ya no está en este teléfono.',
      refused: 'El servidor no lo aceptó.',
      transient: 'No se pudo contactar al servidor. Se reintenta solo.',
      unauthenticated: 'El servidor no aceptó tu sesión. Se enviará cuando vuelvas a iniciarla.',
    },
    failedCount_one: '{{count}} requiere tu atención',
    failedCount_other: '{{count}} requieren tu atención',
    kinds: {
      denial: 'Entrada denegada',
      entry: 'Entrada',
      exit: 'Salida',
      handover: 'Nota de relevo',
      incident: 'Incidente',
      panic: 'Alerta de pánico',
      photo: 'Foto',
    },
    none: 'Ninguno',
    offlineMessage:
      'Los registros pendientes están a salvo y se enviarán cuando vuelva la conexión.',
    photos_one: '{{count}} foto',
    photos_other: '{{count}} fotos',
    title: 'Pendientes',
  },
  permissions: {
    camera: 'Cámara',
    denied: 'Desactivada',
    granted: 'Permitida',
    hints: {
      camera: 'Necesaria para escanear pases y tomar fotos',
      location: 'Indica dónde estás en alertas e incidentes',
    },
    location: 'Ubicación',
    openFailed: 'No se pudieron abrir los ajustes del teléfono',
    requestable: 'Sin permiso aún',
  },
  push: {
    registered: 'Activadas',
    title: 'Notificaciones',
    unavailable: 'Sin configurar',
    unavailableHint: 'Las alertas solo aparecen con la app abierta',
    unknown: 'Sin comprobar',
  },
  sections: {
    permissions: 'Permisos',
    phone: 'Este teléfono',
    site: 'Sitio',
    sync: 'Sincronización',
  },
  signedInUntil: 'Fin de sesión: {{time}}',
  sync: {
    notDownloaded: 'Los pases aún no se han descargado',
    passes_one: '{{total}} pase · actualizado {{age}}',
    passes_other: '{{total}} pases · actualizados {{age}}',
    results: {
      failed: {
        description: 'Reinténtalos o descártalos en Pendientes.',
        title: 'Algunos registros fallaron',
      },
      needs_password: {
        description: 'Escríbela en Inicio.',
        title: 'Se necesita tu contraseña',
      },
      offline: { description: 'Tu trabajo está a salvo en este teléfono.', title: 'Sin conexión' },
      pending: { description: 'Se reintentan solos.', title: 'Aún hay registros en espera' },
      synced: { description: 'Los pases y registros están al día.', title: 'Todo sincronizado' },
      syncing: { description: 'Continúa mientras trabajas.', title: 'La descarga sigue en curso' },
    },
    title: 'Sincronizar ahora',
  },
  version: 'Gatelight {{version}}',
  watchlist: { subtitle: 'Nombres y placas que alertan al guardia', title: 'Lista de vigilancia' },
};
