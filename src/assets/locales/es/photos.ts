import type { photos as english } from '../en/photos';
import type { Translation } from '../types';

export const photos: Translation<typeof english> = {
  field: {
    add: 'Añadir una foto',
    added: 'Foto añadida',
    label: 'Fotos',
    limit: '{{photoCount}} de {{maxCount}}',
    optional: 'Opcional',
    remove: 'Quitar foto',
    removeNumbered: 'Quitar foto {{number}}',
    required: 'Obligatoria para admitir',
    retake: 'Repetir',
    take: 'Tomar una foto',
  },
  problems: {
    failed: {
      message: 'La cámara no entregó una foto válida. Tómala de nuevo.',
      title: 'No se pudo tomar la foto',
    },
    permission_denied: {
      message: 'Permite que Gatelight use la cámara y luego toma la foto.',
      title: 'La cámara está desactivada',
    },
    storage_failed: {
      message: 'Puede que el teléfono no tenga espacio. Libera un poco y tómala de nuevo.',
      title: 'No se pudo guardar la foto',
    },
  },
  states: {
    failed: {
      hint: 'Revisa tu conexión e inténtalo de nuevo.',
      short: 'Reintentar',
      title: 'No se pudo cargar la foto',
    },
    loading: 'Cargando foto',
    not_uploaded: {
      hint: 'Sigue en el teléfono que la tomó y aparecerá cuando ese teléfono se sincronice.',
      short: 'Sin subir',
      title: 'La foto aún no se ha subido',
    },
    offline: {
      hint: 'Se cargará en cuanto vuelva la conexión.',
      short: 'Sin conexión',
      title: 'Foto no disponible sin conexión',
    },
  },
  view: 'Ver foto',
  viewer: {
    title: 'Foto',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
  },
};
