export const lockStrings = {
  settingLabel: 'App lock',
  settingDescription: 'Ask for your face, fingerprint or passcode',
  lockedTitle: 'Wristfolio is locked',
  lockedMessage: 'Use your face, fingerprint or passcode to see your documents.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Wristfolio',
  enablePrompt: 'Turn on the app lock',
  disablePrompt: 'Turn off the app lock',
  failed: 'That didn’t match. Try again.',
  unavailableTitle: 'Set a passcode first',
  unavailableMessage:
    'The app lock uses your phone’s own passcode. Add one in the phone’s settings.',
};
