import type { recovery as english } from '../en/recovery';
import type { Translation } from '../Translation';

export const recovery: Translation<typeof english> = {
  recovery: {
    title: 'In Keelway ist ein Fehler aufgetreten',
    message:
      'Deine gespeicherten Boote und Routen sind sicher. Wenn du unterwegs bist, halte Ausguck und verlass dich bis zum Neustart nicht auf Warnungen.',
    restart: 'Keelway neu starten',
  },
};
