import type { ais as english } from '../en/ais';
import type { Translation } from '../Translation';

export const ais: Translation<typeof english> = {
  ais: {
    title: 'AIS-Schiffe',
    vessel: 'Schiff {{mmsi}}',
    unnamedVessel: 'Name noch nicht empfangen',
    mmsi: 'MMSI {{mmsi}}',
    staleVessel: '{{name}}, alte Position',
    speed: 'Fahrt',
    course: 'Kurs',
    heading: 'Steuerkurs',
    received: 'Position empfangen {{age}}',
    stale: 'Das Schiff kann inzwischen weit entfernt sein.',
    gone: 'Hier gibt es keine aktuelle Position dieses Schiffs',
    caveat: 'AIS ist verzögert und unvollständig, und viele Boote senden nicht. Halte Ausguck.',
    label: 'AIS: verzögert und unvollständig',
    zoomIn: 'Für AIS hineinzoomen',
    loading: 'AIS wird geladen',
    truncated: 'AIS: {{shownCount}} von vielen Schiffen, zoome hinein',
    unavailable: 'AIS ist nicht verfügbar',
    outdated: 'AIS zuletzt {{age}} aktualisiert',
  },
};
