import type { map as english } from '../en/map';
import type { Translation } from '../Translation';

export const map: Translation<typeof english> = {
  map: {
    label: 'Karte',
    sheet: 'Details',
    yourPosition: 'Deine Position',
    locate: 'Meine Position zeigen',
    locationOffTitle: 'Standort ist aus',
    locationOffMessage:
      'Erlaube Keelway in den Einstellungen den genauen Standort, um deine Position zu sehen und die Live-Navigation zu nutzen.',
    openSettings: 'Einstellungen öffnen',
    boatHeight: '{{height}} hoch',
    changeBoat: 'Boot wechseln: {{name}}, {{height}}',
    sampleData: 'Beispieldaten – nicht zur Navigation',
    pressedPoint: 'Markierter Punkt',
    setStart: 'Als Start',
    setDestination: 'Als Ziel',
    addVia: 'Als Zwischenziel',
    planRoute: 'Route planen',
    progress: {
      empty: { title: 'Wohin?', hint: 'Karte gedrückt halten' },
      hasStart: { title: 'Start ist gesetzt', hint: 'Jetzt das Ziel gedrückt halten' },
      hasDestination: { title: 'Ziel ist gesetzt', hint: 'Jetzt den Start gedrückt halten' },
      refused: { title: 'Prüfe deine Stopps', hint: 'Keine Route erreicht alle' },
      complete: { title: 'Stopps sind gesetzt', hint: 'Bereit zum Berechnen' },
    },
  },
};
