import type { session as english } from '../en/session';
import type { Translation } from '../types';

export const session: Translation<typeof english> = {
  crash: {
    hint: 'Tus registros y borradores siguen en este teléfono. Reinicia para continuar.',
    restart: 'Reiniciar',
    title: 'Algo salió mal',
  },
  failures: {
    account_disabled: {
      message: 'Contacta a tu administrador.',
      title: 'Esta cuenta está desactivada',
    },
    no_connection: {
      message: 'Para iniciar sesión con contraseña necesitas wifi o datos móviles.',
      title: 'Sin conexión',
    },
    no_site: {
      message: 'Podrás iniciar sesión cuando tu cuenta tenga un sitio y un rol de personal.',
      title: 'Sin sitio asignado – contacta a tu administrador',
    },
    site_changed: {
      message: 'Elige Cambiar de guardia y vuelve a iniciar sesión.',
      title: 'Tu cuenta pasó a otro sitio',
    },
    storage_failed: {
      message: 'Libera espacio en el teléfono e inténtalo de nuevo.',
      title: 'El teléfono no pudo guardar tu sesión',
    },
    too_many_attempts: {
      message: 'Espera unos minutos e inténtalo de nuevo.',
      title: 'Demasiados intentos',
    },
    wrong_credentials: {
      message: 'Revísalos e inténtalo de nuevo. Tu administrador puede restablecer tu contraseña.',
      title: 'Correo o contraseña incorrectos',
    },
    wrong_password: {
      message: 'Inténtalo de nuevo. Tu administrador puede restablecerla.',
      title: 'Contraseña incorrecta',
    },
  },
  form: {
    email: 'Correo',
    emailInvalid: 'Escribe un correo como nombre@ejemplo.com.',
    emailPlaceholder: 'tu@ejemplo.com',
    emailRequired: 'Escribe tu correo.',
    password: 'Contraseña',
    passwordRequired: 'Escribe tu contraseña.',
    signIn: 'Iniciar sesión',
  },
  lock: {
    account_disabled: {
      message: 'Contacta a tu administrador. Cuando la reactive, inicia sesión aquí.',
      title: 'Esta cuenta está desactivada',
    },
    biometricFailed: 'El teléfono no te reconoció. Inténtalo de nuevo o usa tu contraseña.',
    biometricPrompt: 'Desbloquear Gatelight',
    biometricUnlock: 'Usar biometría',
    changeGuard: 'Cambiar de guardia',
    expired: {
      message: 'Las sesiones duran 12 horas. Inicia sesión para seguir; no se perdió nada.',
      title: 'Tu sesión terminó',
    },
    site_changed: {
      message: 'Tu sitio o tu rol cambió. Inicia sesión de nuevo o elige Cambiar de guardia.',
      title: 'Tu acceso cambió',
    },
    title: 'Bloqueado',
    unlock: 'Desbloquear',
    unsynced_one: '{{count}} registro por sincronizar',
    unsynced_other: '{{count}} registros por sincronizar',
    usePasscode: 'Usar código',
  },
  notices: {
    clockAhead: 'El reloj del teléfono va {{duration}} adelantado',
    clockBehind: 'El reloj del teléfono va {{duration}} atrasado',
    clockHint: 'Gatelight lo corrige. Activa la hora automática en los ajustes del teléfono.',
    enterPassword: 'Escribir contraseña',
    expiryHint: 'Renuévala para que la app no se bloquee.',
    expiryTitle: 'Tu sesión termina a las {{time}}',
    passwordHint: 'Tu trabajo está guardado en este teléfono y se enviará después.',
    passwordTitle: 'Escribe tu contraseña para seguir sincronizando',
    renew: 'Renovar sesión',
  },
  renewal: {
    hint: 'Escribe la contraseña de {{email}} para mantener la sesión 12 horas más.',
    success: 'Sesión renovada',
    title: 'Confirma tu contraseña',
  },
  signIn: {
    footer: 'Tu administrador crea tu cuenta.',
    subtitle: 'Inicia sesión para empezar tu turno',
  },
  signOut: {
    action: 'Cerrar sesión',
    allSyncedMessage: 'No se pierde nada si cierras sesión ahora.',
    allSyncedTitle: 'Todo está sincronizado',
    blockedTitle_one: '{{count}} registro sin sincronizar',
    blockedTitle_other: '{{count}} registros sin sincronizar',
    blockedWarning:
      'Si cierras sesión ahora, lo que no se sincronizó se borra para siempre. Conéctate e inténtalo de nuevo para conservarlo.',
    changeMessage: 'Se cerrará la sesión de {{name}} después de enviar lo que esté pendiente.',
    changeTitle: '¿Cambiar de guardia?',
    eraseFailed: 'No se pudieron borrar algunos datos del teléfono',
    eraseFailedHint: 'Se borrarán en el próximo inicio de sesión.',
    force: 'Borrar y cerrar sesión',
    stay: 'Mantener la sesión',
    success: 'Sesión cerrada',
  },
  startup: {
    erase: 'Restablecer Gatelight',
    eraseConfirm: 'Borrar todo',
    eraseFailed: 'No se pudieron borrar los datos. Reinicia el teléfono e inténtalo de nuevo.',
    eraseMessage:
      'Las entradas, salidas, incidentes, alertas y fotos sin sincronizar se pierden para siempre, igual que los borradores. Lo ya sincronizado está a salvo. Necesitarás conexión para volver a iniciar sesión.',
    eraseTitle: '¿Borrar los datos de Gatelight?',
    failedHint: 'No se borró nada. Inténtalo de nuevo o reinicia el teléfono si vuelve a pasar.',
    failedTitle: 'Gatelight no pudo abrir sus datos guardados',
  },
};
