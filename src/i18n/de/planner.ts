import type { planner as english } from '../en/planner';
import type { Translation } from '../Translation';

export const planner: Translation<typeof english> = {
  planner: {
    title: 'Route planen',
    start: 'Start',
    destination: 'Ziel',
    via: 'Zwischenziel {{number}}',
    newVia: 'Neues Zwischenziel',
    choosePoint: 'Punkt wählen',
    pickerHint: 'Verschiebe die Karte, bis die Nadel im Wasser steht.',
    usePoint: 'Diesen Punkt verwenden',
    addVia: 'Zwischenziel',
    removeVia: 'Zwischenziel {{number}} entfernen',
    reorder: '{{stop}} verschieben',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    reverse: 'Umkehren',
    clear: 'Alle Stopps entfernen',
    boat: 'Boot',
    calculate: 'Berechnen',
    incompleteHint: 'Wähle Start und Ziel.',
    offlineHint: 'Zum Berechnen brauchst du eine Verbindung.',
    failedTitle: 'Die Route konnte nicht berechnet werden',
    moveStopTitle: '{{stop}} liegt zu weit vom Wasser',
    moveStopMessage: 'Setze den Punkt auf einen Fluss, Kanal, See oder das Meer.',
    noRouteTitle: 'Keine Route von {{from}} nach {{to}}',
    noRouteMessage: 'Diese Gewässer sind nicht verbunden, oder ein Wehr oder Damm liegt dazwischen.',
  },
  boatPicker: {
    title: 'Boot wählen',
    presetSection: 'Typische Boote',
    presetNote:
      'Ein typisches Boot kann kleiner sein als deines. Prüfe Höhe und Tiefgang, bevor du dem Ergebnis vertraust.',
    presets: { motor: 'Motorboot', sail: 'Segelboot', row: 'Ruderboot' },
    dimensions: 'Höhe {{airDraft}} · Tiefgang\u00a0{{draft}}',
  },
};
