import type { watchlist as english } from '../en/watchlist';
import type { Translation } from '../types';

export const watchlist: Translation<typeof english> = {
  add: {
    added: 'Añadido a la lista de vigilancia',
    duplicate: 'Ya está en la lista de vigilancia.',
    kind: 'Vigilar por',
    name: 'Nombre completo',
    nameHint: 'Solo coincide el nombre completo. No importan mayúsculas, acentos ni guiones.',
    nameRequired: 'Escribe el nombre completo de la persona.',
    open: 'Añadir a la lista',
    plate: 'Placa del vehículo',
    plateHint: 'Solo coincide la placa completa. No importan mayúsculas ni guiones.',
    plateInvalid: 'Usa de 2 a 10 letras, dígitos o guiones.',
    reason: 'Motivo',
    reasonHint: 'Los guardias lo verán en la puerta.',
    reasonRequired: 'Explica el motivo para que los guardias sepan qué hacer.',
    submit: 'Añadir',
  },
  addedBy: '{{name}} · {{date}}',
  emptyHint: 'Añade un nombre o una placa y los guardias verán un aviso antes de admitir.',
  emptyTitle: 'No hay nadie en la lista',
  failures: {
    refused: 'El servidor rechazó el cambio. Revisa los datos y que seas supervisor.',
    transient: 'El servidor no respondió. Revisa tu conexión e inténtalo de nuevo.',
    unauthenticated: 'Vuelve a iniciar sesión para cambiar la lista.',
  },
  notDownloadedHint: 'Conéctate para descargarla.',
  notDownloadedTitle: 'La lista aún no está en el teléfono',
  offlineMessage: 'Para cambiar la lista necesitas conexión. Los avisos siguen funcionando.',
  offlineTitle: 'Sin conexión',
  remove: {
    label: 'Quitar {{value}}',
    message: 'Los guardias ya no verán un aviso para {{value}}.',
    removed: 'Quitado de la lista de vigilancia',
    title: '¿Quitar de la lista?',
  },
  title: 'Lista de vigilancia',
  warning: {
    noDetails: 'Los detalles aún no han llegado a este teléfono.',
    note: 'Motivo para admitir',
    noteHint: 'Obligatorio. Se avisará a tu supervisor.',
    noteRequired: 'En la lista de vigilancia: escribe el motivo para admitir.',
    title: 'En la lista de vigilancia',
  },
};
