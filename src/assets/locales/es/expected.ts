import type { expected as english } from '../en/expected';
import type { Translation } from '../types';

export const expected: Translation<typeof english> = {
  emptyHint: 'Aquí aparecen los pases válidos hoy.',
  emptyTitle: 'Hoy no se espera a nadie',
  noMatchHint: 'Revisa cómo se escribe o registra al visitante sin pase.',
  noMatchTitle: 'Ninguna visita esperada coincide',
  notDownloadedHint: 'Conéctate para descargarlos o registra al visitante sin pase.',
  notDownloadedTitle: 'Los pases aún no están en el teléfono',
  offline: 'Sin conexión. Pases actualizados {{age}}',
  search: 'Nombre o unidad',
  title: 'Visitas esperadas',
};
