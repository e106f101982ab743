export const photos = {
  field: {
    add: 'Add a photo',
    added: 'Photo added',
    label: 'Photos',
    limit: '{{photoCount}} of {{maxCount}}',
    optional: 'Optional',
    remove: 'Remove photo',
    removeNumbered: 'Remove photo {{number}}',
    required: 'Required before you can admit',
    retake: 'Retake',
    take: 'Take a photo',
  },
  problems: {
    failed: {
      message: "The camera didn't return a usable photo. Take it again.",
      title: "Couldn't take the photo",
    },
    permission_denied: {
      message: 'Allow Gatelight to use the camera, then take the photo.',
      title: 'Camera access is off',
    },
    storage_failed: {
      message: 'This phone may be out of space. Free some up, then take it again.',
      title: "Couldn't save the photo",
    },
  },
  states: {
    failed: {
      hint: 'Check your connection and try again.',
      short: 'Retry',
      title: "Couldn't load the photo",
    },
    loading: 'Loading photo',
    not_uploaded: {
      hint: 'It is still on the phone that took it, and appears once that phone has synced.',
      short: 'Not uploaded',
      title: 'Photo not uploaded yet',
    },
    offline: {
      hint: 'It loads as soon as you are back online.',
      short: 'Offline',
      title: 'Photo not available offline',
    },
  },
  view: 'View photo',
  viewer: {
    title: 'Photo',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
} as const;
