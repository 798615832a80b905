import type { form as english } from '../en/form';
import type { Translation } from '../Translation';

export const form: Translation<typeof english> = {
  form: {
    name: 'Name',
    invalidName: 'Gib einen Namen mit höchstens {{maxLength}} Zeichen ein.',
    saveFailed: 'Nicht gespeichert',
    deleteFailed: 'Nicht gelöscht',
    undo: 'Rückgängig',
    retryAfter: 'Zu viele Versuche. Versuche es in {{minutes}} Minuten erneut.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben gehen verloren.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
};
