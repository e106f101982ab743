import type { visits as english } from '../en/visits';
import type { Translation } from '../types';

export const visits: Translation<typeof english> = {
  exit: {
    alreadyExited: 'Ya salió a las {{time}}',
    backToInside: 'Ver quién está dentro',
    confirm: 'Confirmar salida',
    exitGuard: '{{guardName}} registró la salida de {{visitorName}}.',
    logged: 'Salida registrada',
    note: 'Nota',
    notePlaceholder: 'Algo que convenga anotar',
    overrideNote: 'Nota de autorización',
    pass: 'Pase',
    saveFailed: 'No se guardó la salida',
    saveFailedHint: 'El teléfono no pudo guardarla. Libera espacio e inténtalo de nuevo.',
    timeInside: 'Tiempo dentro',
    title: 'Salida',
    unknownHint: 'Este visitante ya no está en la lista. Los detalles están en el Historial.',
    unknownTitle: 'No se encontró la visita',
  },
  inside: {
    all: 'Todos',
    emptyHint: 'Los visitantes que admitas estarán aquí hasta que registres su salida.',
    emptyTitle: 'No hay visitantes dentro',
    noMatchesHint: 'Revisa la ortografía o prueba con parte de la placa.',
    noMatchesTitle: 'Ningún visitante coincide',
    notDownloadedHint: 'Conéctate para descargarla. Quienes admitas sin conexión aparecerán aquí.',
    notDownloadedTitle: 'La lista aún no está en el teléfono',
    overstayFilter: 'Excedidos ({{total}})',
    partialList: 'Hasta que se descargue la lista, solo verás a quienes admitas en este teléfono.',
    scanToExit: 'Escanear salida',
    search: 'Nombre, placa o unidad',
    showAll: 'Mostrar a todos',
  },
  overstay: 'Excedido',
};
