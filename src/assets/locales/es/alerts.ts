import type { alerts as english } from '../en/alerts';
import type { Translation } from '../types';

export const alerts: Translation<typeof english> = {
  actions: { acknowledge: 'Atender', resolve: 'Resolver' },
  confirmResolve: {
    confirm: 'Resolver alerta',
    message:
      'Nadie ha respondido todavía a {{name}}. Al resolverla, la alerta termina en todos los teléfonos.',
    title: '¿Resolver una alerta sin respuesta?',
  },
  empty: {
    hint: 'Aquí aparecen las alertas de pánico y los incidentes de gravedad alta.',
    title: 'No hay alertas activas',
  },
  messages: {
    acknowledged: 'Alerta atendida',
    alreadyAcknowledged: 'Ya la atendió {{name}}',
    alreadyResolved: 'Esta alerta ya está resuelta',
    failed: 'El cambio no se confirmó',
    failedHint: 'Revisa tu conexión e inténtalo de nuevo.',
    resolved: 'Alerta resuelta',
  },
  outdated: {
    failed: {
      hint: 'El servidor no envía novedades, así que puede haber alertas más recientes.',
      title: 'No se pueden consultar las alertas',
    },
    offline: {
      hint: 'Puede haber alertas más recientes. Para responder necesitas conexión.',
      title: 'Sin conexión',
    },
  },
  panic: {
    acknowledgedBy: 'Atendida por {{name}} · {{time}}',
    noLocation: 'Sin ubicación',
    readOnly: 'Solo un supervisor puede responder a esta alerta.',
    states: { acknowledged: 'Atendida', pending: 'Aún sin enviar', sent: 'Sin respuesta' },
  },
  review: {
    entryRecord: 'Registro de la entrada',
    entryRecordHint: 'Todos los datos y la foto, si hay',
    gone: {
      hint: 'Un supervisor ya la resolvió.',
      title: 'Esta alerta ya no está abierta',
    },
    inside: 'Sigue dentro',
    moreProblems: '{{problem}} y {{extraCount}} más',
    needsConnection: 'Para resolver una alerta necesitas conexión.',
    note: 'Nota del guardia',
    problems: {
      already_used: 'Este pase permite una sola entrada y ya se había usado.',
      approval_unproven: 'La entrada se registró como aprobada, pero el anfitrión no la aprobó.',
      expired: 'El pase ya había vencido cuando entró el visitante.',
      host_declined: 'El anfitrión rechazó a este visitante y el guardia lo dejó entrar.',
      invalid_code: 'El código no corresponde a ningún pase emitido.',
      not_yet_valid: 'El visitante entró antes de la hora de inicio del pase.',
      photo_missing: 'Esta entrada requería una foto y no se tomó ninguna.',
      revoked: 'El pase ya estaba revocado cuando entró el visitante.',
      watchlist_match: 'El nombre o la placa del visitante está en la lista de vigilancia.',
      wrong_site: 'El pase se emitió para otro sitio.',
    },
    title: 'Entrada por revisar',
    verifiedOffline:
      'El teléfono del guardia verificó este pase sin conexión, con su lista guardada.',
  },
  sections: { incidents: 'Incidentes de gravedad alta', panic: 'Pánico', review: 'Por revisar' },
  title: 'Alertas',
};
