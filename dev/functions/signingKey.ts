/** Signs the passes and photo URLs of the emulators. A release reads the QR_SIGNING_KEY secret. */
export const DEV_SIGNING_KEY = 'gatelight-development-signing-key';
