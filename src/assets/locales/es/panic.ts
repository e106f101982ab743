import type { panic as english } from '../en/panic';
import type { Translation } from '../types';

export const panic: Translation<typeof english> = {
  banner: {
    locked: 'Desbloquea para ver quién pide ayuda',
    offline: 'Sin conexión: puede que ya esté atendida',
    open: 'Sin respuesta. Toca para abrirla.',
    own: 'Tu alerta de pánico',
    silence: 'Detener vibración',
    title_one: 'Alerta de pánico',
    title_other: '{{count}} alertas de pánico',
    titleWithName: 'Pánico: {{name}}',
    unreached: 'Enviada, pero no llegó a ningún supervisor',
  },
  call: {
    label: 'Contacto de emergencia',
  },
  control: {
    action: 'Enviar alerta de pánico',
    holdHint: 'Mantén 1 segundo',
    screenReaderHint: 'Inicia una cuenta atrás de 3 segundos que puedes cancelar.',
    tapHint: 'Mantén pulsado Pánico 1 segundo',
    tapHintDetail: 'Después tienes 3 segundos para cancelar la alerta.',
  },
  countdown: {
    cancelled: 'Alerta de pánico cancelada',
    sendNow: 'Enviar ahora',
    title: 'Enviando alerta de pánico',
    withLocation: 'Tus supervisores recibirán tu nombre y tu ubicación.',
    withoutLocation: 'Tus supervisores recibirán tu nombre. Aún no hay ubicación.',
  },
  detail: {
    acknowledged: '{{name}} ya vio tu alerta.',
    nextAttempt: 'Nuevo intento en {{seconds}} s.',
    notifying: 'Avisando a tus supervisores…',
    paused:
      'Hay que iniciar sesión de nuevo. Vuelve atrás y escribe tu contraseña para enviarla. Pide ayuda por teléfono o radio.',
    reached_one: 'La notificación llegó a {{count}} supervisor.',
    reached_other: 'La notificación llegó a {{count}} supervisores.',
    resolved: '{{name}} marcó tu alerta como resuelta.',
    tryingNow: 'Intentando ahora…',
    unconfirmed: 'La entrega no está confirmada. Mantén la app abierta.',
    unreached:
      'No se pudo avisar a ningún supervisor. Solo la verá quien tenga la app abierta. Pide ayuda por teléfono o radio.',
  },
  status: {
    acknowledged: 'Atendida',
    paused: 'No enviada',
    queued: 'En cola – reintentando',
    resolved: 'Resuelta',
    sending: 'Enviando…',
    sent: 'Alerta enviada',
  },
  steps: {
    awaitingResponse: 'Aún sin respuesta',
    delivered: 'Recibida por el servidor',
    delivery: 'Entrega',
    needsSignIn: 'Esperando a que inicies sesión',
    noLocation: 'Sin ubicación',
    notSaved: 'No se guardó en este teléfono',
    raised: 'Alerta activada',
    response: 'Respuesta del supervisor',
    responseOffline: 'Sin conexión: la respuesta no puede llegar',
    saved: 'Guardada en este teléfono',
    sending: 'Conectando con el servidor',
    waiting: 'Esperando conexión',
  },
  title: 'Pánico',
  unnamedSupervisor: 'Un supervisor',
};
