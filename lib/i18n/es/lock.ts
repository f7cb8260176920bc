import type { Dictionary } from '../dictionary';

export const lockStrings: Dictionary['lockStrings'] = {
  settingLabel: 'Bloqueo de la app',
  settingDescription: 'Solicitar rostro, huella o código',
  lockedTitle: 'Wristfolio está bloqueado',
  lockedMessage: 'Usa tu rostro, huella o código para ver tus documentos.',
  unlock: 'Desbloquear',
  unlockPrompt: 'Desbloquear Wristfolio',
  enablePrompt: 'Activar el bloqueo de la app',
  disablePrompt: 'Desactivar el bloqueo de la app',
  failed: 'No coincide. Vuelve a intentarlo.',
  unavailableTitle: 'Primero define un código de desbloqueo',
  unavailableMessage:
    'El bloqueo de la app usa el código de tu teléfono. Añade uno en los ajustes del teléfono.',
};
