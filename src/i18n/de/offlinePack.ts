import type { offlinePack as english } from '../en/offlinePack';
import type { Translation } from '../Translation';

export const offlinePack: Translation<typeof english> = {
  offlinePack: {
    badge: 'Offline',
    download: 'Offline verfügbar machen',
    contents: 'Route, Uferlinie, Orte, Wetter und Gezeiten',
    update: 'Download aktualisieren',
    downloadAgain: 'Erneut herunterladen',
    remove: 'Download entfernen',
    downloaded: 'Heruntergeladen {{age}}',
    preparing: 'Download wird vorbereitet',
    downloading: 'Lädt {{progress}}',
    needsConnection: 'Braucht Verbindung',
    damaged: 'Download beschädigt',
    damagedMessage: 'Die Kopie auf diesem Telefon ist nicht lesbar.',
    damagedOffline: 'Der Download dieser Route ist beschädigt. Lade ihn erneut, sobald du Verbindung hast.',
    missingOffline: 'Diese Route ist nicht heruntergeladen. Zum Öffnen brauchst du eine Verbindung.',
    failed: 'Die Route wurde nicht heruntergeladen',
    diskFull: 'Dein Speicher ist voll. Gib {{size}} frei und versuche es erneut.',
    writeFailed: 'Sie ließ sich auf diesem Telefon nicht speichern. Versuche es erneut.',
    weather: 'Wind unterwegs',
    weatherFrom: 'Wind unterwegs, Stand {{age}}',
    noWeather: 'Es gab keine Vorhersage. Aktualisiere den Download, um eine zu bekommen.',
    noForecast: 'Keine Vorhersage für diese Zeit',
    tidesFrom: 'Gezeiten, Stand {{age}}',
    noTides: 'Die heruntergeladenen Vorhersagen sind abgelaufen.',
    places: 'Orte unterwegs',
  },
};
