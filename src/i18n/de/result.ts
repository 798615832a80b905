import type { result as english } from '../en/result';
import type { Translation } from '../Translation';

export const result: Translation<typeof english> = {
  result: {
    duration: 'Dauer',
    distance: 'Strecke',
    arrival: 'Ankunft',
    arrivalOn: 'An {{date}}',
    locks: 'Schleusen',
    minClearance: 'Min. Höhe',
    lowestKnown: 'Min. bekannt',
    waits: '+{{duration}} Wartezeit',
    fromTo: '{{from}} nach {{to}}',
    leaveAt: 'Abfahrt\u00a0{{time}}',
    blocked: 'Blockiert',
    blockedSubtitle: '{{boat}} · kein anderer Weg',
    fits: 'Dein Boot passt',
    spareHeight: '{{height}} Luft',
    openings_one: '{{count}} Brücke muss öffnen',
    openings_other: '{{count}} Brücken müssen öffnen',
    noOverhead: 'Keine Brücken oder Leitungen auf dieser Route',
    moreGaps: '{{count}} weitere',
    needs: 'Nötig',
    available: 'Frei',
    changeBoat: 'Boot wechseln',
    edit: 'Route bearbeiten',
    furtherObstacles_one: '{{count}} weiteres Hindernis folgt.',
    furtherObstacles_other: '{{count}} weitere Hindernisse folgen.',
    wouldPass: 'Bekannte Grenzen erlauben {{limits}}.',
    passing: {
      airDraftM: '{{limit}} Höhe',
      draftM: '{{limit}} Tiefgang',
      beamM: '{{limit}} Breite',
      lengthM: '{{limit}} Länge',
    },
    cautions: { CURRENT: 'Starke Strömung', NIGHT: 'Bei Dunkelheit', TIDE: 'Tidengewässer' },
    warnings: 'Warnungen',
    notChecked: 'Nicht geprüft',
    showOnMap: 'Zeigt die Stelle auf der Karte',
    showMore: 'Mehr anzeigen ({{count}})',
    legend: {
      blocked: 'Blockierter Teil',
      openWater: 'Offenes Wasser, Tiefe ungeprüft',
      gap: '{{distance}} bis zum Wasser',
    },
  },
  findings: {
    unnamed: { lock: 'Schleuse', bridge: 'Brücke', cable: 'Freileitung', tunnel: 'Tunnel', waterway: 'Gewässer' },
    subject: {
      lock: 'die Schleuse',
      bridge: 'die Brücke',
      cable: 'die Leitung',
      tunnel: 'der Tunnel',
      waterway: 'die Strecke',
    },
    warnings: {
      height: {
        title: '{{name}} ist zu niedrig',
        message: 'Dein Boot braucht {{required}}, {{subject}} hat {{available}}.',
      },
      depth: {
        title: '{{name}} ist zu flach',
        message: 'Dein Boot braucht {{required}}, {{subject}} hat {{available}}.',
      },
      width: {
        title: '{{name}} ist zu schmal',
        message: 'Dein Boot ist {{required}} breit, {{subject}} erlaubt {{available}}.',
      },
      length: {
        title: 'Zu lang für {{name}}',
        message: 'Dein Boot ist {{required}} lang, {{subject}} erlaubt {{available}}.',
      },
      slowHeadway: {
        title: '{{name}}: {{required}} Gegenstrom',
        message: 'Dein Boot kommt hier nicht gegen die Strömung an.',
      },
      noHeadway: {
        title: '{{name}}: {{required}} Gegenstrom',
        message: 'Dein Boot kommt hier nicht gegen die Strömung an.',
      },
      tidalWater: {
        title: 'Tidengewässer',
        message: 'Tiefe, Brückenhöhen und Strömung ändern sich mit der Tide. Prüfe die Gezeiten.',
      },
      noAccess: { title: '{{name}} ist für dein Boot gesperrt', message: 'Diese Bootsart ist hier nicht erlaubt.' },
      notice: { title: '{{name}} ist gesperrt', message: 'Eine Meldung sperrt die Stelle zu deiner Ankunftszeit.' },
      noService: {
        title: '{{name}} ist außer Betrieb',
        message: 'In den 72 Stunden nach deiner Ankunft gibt es keine Bedienung.',
      },
      darkArrival: {
        title: 'Ankunft bei Dunkelheit',
        message: 'Bei deiner Ankunft ist die Sonne am Ziel nicht am Himmel.',
      },
      darkUnderway: {
        title: 'Fahrt bei Dunkelheit',
        message: 'Ein Teil der Fahrt liegt zwischen Sonnenuntergang und Sonnenaufgang.',
      },
    },
    gaps: {
      clearance: {
        verdict: 'Höhen prüfen',
        title_one: '{{count}} unbekannte Höhe',
        title_other: '{{count}} unbekannte Höhen',
        message: 'Diese Brücken oder Leitungen können für dein Boot zu niedrig sein.',
      },
      lockSize: {
        verdict: 'Schleusen prüfen',
        title_one: '{{count}} Schleuse ohne Maße',
        title_other: '{{count}} Schleusen ohne Maße',
        message: 'Frage an der Schleuse, ob dein Boot passt.',
      },
      depth: {
        verdict: 'Tiefen prüfen',
        title: 'Tiefe auf {{length}} unbekannt',
        message: 'Die Daten nennen hier keine Tiefe. Nutze eine amtliche Karte.',
      },
      openWaterDepth: {
        verdict: 'Tiefen prüfen',
        title: 'Tiefe auf {{length}} offenem Wasser ungeprüft',
        message: 'Die Route meidet nur Land und erfasste Gefahren. Nutze eine amtliche Karte.',
      },
      access: {
        verdict: 'Befahrbarkeit prüfen',
        title: 'Erlaubnis auf {{length}} unbekannt',
        message: 'Die Daten sagen nicht, ob dein Boot hier fahren darf.',
      },
      hours: {
        verdict: 'Betriebszeiten prüfen',
        title_one: 'Betriebszeiten an {{count}} Stelle unklar',
        title_other: 'Betriebszeiten an {{count}} Stellen unklar',
        message: 'Wartezeiten dort sind nicht enthalten. Frage vorher nach.',
      },
      noticeLimit: {
        verdict: 'Meldungen prüfen',
        title_one: '{{count}} Einschränkung ohne Maß',
        title_other: '{{count}} Einschränkungen ohne Maß',
        message: 'Eine Meldung schränkt die Durchfahrt ein, nennt aber kein Maß.',
      },
      stageClosures: {
        verdict: 'Sperrungen prüfen',
        title: 'Sperrungen an den Etappentagen ungeprüft',
        message: 'An diesen Tagen gelten andere Sperrungen oder Zeiten. Berechne jede Etappe vor dem Ablegen.',
      },
      noticesUnavailable: {
        verdict: 'Meldungen prüfen',
        title: 'Meldungen konnten nicht geprüft werden',
        message: 'Es kann Sperrungen geben. Berechne die Route später erneut.',
      },
    },
  },
};
