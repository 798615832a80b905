export const form = {
  form: {
    name: 'Name',
    invalidName: 'Enter a name of up to {{maxLength}} characters.',
    saveFailed: 'Not saved',
    deleteFailed: 'Not deleted',
    undo: 'Undo',
    retryAfter: 'Too many attempts. Try again in {{minutes}} minutes.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered here will be lost.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
} as const;
