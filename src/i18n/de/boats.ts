import type { boats as english } from '../en/boats';
import type { Translation } from '../Translation';

export const boats: Translation<typeof english> = {
  boats: {
    title: 'Boote',
    ownSection: 'Deine Boote',
    add: 'Boot hinzufügen',
    emptyTitle: 'Noch keine Boote',
    guestTitle: 'Melde dich an, um dein Boot anzulegen',
    emptyMessage: 'Mit seinen Maßen prüft Keelway jede Brücke und Schleuse auf deiner Route.',
    loadFailed: 'Deine Boote konnten nicht geladen werden',
    active: 'Aktiv',
    activate: 'Aktivieren',
    activateNamed: '{{name}} aktivieren',
    activateFailed: 'Das aktive Boot wurde nicht geändert',
    delete: '{{name}} löschen',
    deleteTitle: '{{name}} löschen?',
    deleteConfirm: 'Boot löschen',
    deleteMessage: 'Das lässt sich nicht rückgängig machen.',
    deleteUsedMessage_one: '{{count}} gespeicherte Route nutzt dieses Boot. Sie bleibt und zeigt „gelöschtes Boot“.',
    deleteUsedMessage_other:
      '{{count}} gespeicherte Routen nutzen dieses Boot. Sie bleiben und zeigen „gelöschtes Boot“.',
  },
  boatEditor: {
    newTitle: 'Neues Boot',
    editTitle: 'Boot bearbeiten',
    type: 'Typ',
    types: {
      motor: 'Motor',
      sail: 'Segel',
      row: 'Ruder',
    },
    fields: {
      lengthM: 'Länge',
      beamM: 'Breite',
      draftM: 'Tiefgang',
      airDraftM: 'Höhe',
      cruiseKmh: 'Reisegeschwindigkeit',
    },
    errors: {
      lengthM: 'Gib eine Länge über 0 bis {{max}} {{unit}} ein.',
      beamM: 'Gib eine Breite über 0 bis {{max}} {{unit}} ein.',
      draftM: 'Gib einen Tiefgang über 0 bis {{max}} {{unit}} ein.',
      airDraftM: 'Gib eine Höhe über 0 bis {{max}} {{unit}} ein.',
      cruiseKmh: 'Gib eine Geschwindigkeit von {{min}} bis {{max}} {{unit}} ein.',
    },
    measuringNote: 'Miss die Höhe von der Wasserlinie bis zum höchsten Punkt, mit Mast und Antennen.',
    active: 'Aktives Boot',
    activeNote: 'Neue Routen werden dafür geplant.',
    save: 'Boot speichern',
  },
};
