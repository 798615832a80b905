import type { premium as english } from '../en/premium';
import type { Translation } from '../Translation';

export const premium: Translation<typeof english> = {
  premium: {
    title: 'Keelway Premium',
    name: 'Premium',
    free: 'Gratis',
    comparison: 'Das bekommst du',
    noLimit: 'Ohne Limit',
    inBothPlans: '{{feature}}: gratis und mit Premium',
    inPremiumOnly: '{{feature}}: nur mit Premium',
    features: {
      planning: 'Planung und Warnungen',
      weather: 'Wetter, Tiden, Meldungen',
      liveRouting: 'Live-Navigation',
      ais: 'AIS-Schiffe',
      offline: 'Offline-Routen',
      timing: 'Zeitplanung mit Strömung',
    },
    status: {
      none: {
        label: 'Gratis',
        description: 'Du nutzt die Gratisversion.',
      },
      active: {
        label: 'Bis {{date}}',
        description: 'Dein Premium ist bis {{date}} aktiv.',
      },
      unlimited: {
        label: 'Aktiv',
        description: 'Dein Premium ist aktiv.',
      },
      grace: {
        label: 'Zahlung offen',
        description:
          'Deine Zahlung ist fehlgeschlagen. Hole sie bis {{date}} in deinem App-Store nach, um Premium zu behalten.',
      },
      expired: {
        label: 'Abgelaufen',
        description: 'Dein Premium ist abgelaufen. Deine gespeicherten Routen bleiben erhalten.',
      },
      unchecked: 'Dein Tarif wurde noch nicht geprüft.',
    },
    routeLimitTitle: 'Gratis kannst du {{limit}} Routen speichern',
    routeLimitMessage: 'Hol dir Premium, um auch diese zu speichern, oder lösche eine unter Routen.',
    term: 'Laufzeit',
    months_one: '{{count}} Monat',
    months_other: '{{count}} Monate',
    monthlyPrice: '{{price}}/Monat',
    saving: '{{percent}} % sparen',
    subscribe: {
      '1m': 'Für {{price}} im Monat abonnieren',
      '3m': 'Für {{price}} im Quartal abonnieren',
      '12m': 'Für {{price}} im Jahr abonnieren',
    },
    signInToSubscribe: 'Zum Abonnieren anmelden',
    renewalNote: 'Verlängert sich automatisch. Jederzeit kündbar.',
    manageNote: 'Ein Abo änderst oder kündigst du in deinem App-Store.',
    restore: 'Käufe wiederherstellen',
    outcomes: {
      activated: {
        title: 'Premium ist aktiv',
        message: 'Alles ist freigeschaltet. Gute Fahrt!',
      },
      cancelled: {
        title: 'Kauf abgebrochen',
        message: 'Dir wurde nichts berechnet.',
      },
      pending: {
        title: 'Warten auf Freigabe',
        message: 'Premium beginnt, sobald der Store deine Zahlung bestätigt.',
      },
      unavailable: {
        title: 'Käufe sind nicht verfügbar',
        message: 'Keelway erreicht auf diesem Gerät keinen Store. Dein Tarif bleibt, wie er ist.',
      },
      nothingToRestore: {
        title: 'Kein aktives Abo gefunden',
        message: 'Prüfe, ob dieses Gerät das Store-Konto nutzt, mit dem du bezahlt hast.',
      },
      rejected: {
        title: 'Kauf nicht angenommen',
        message:
          'Er gehört vielleicht zu einem anderen Keelway-Konto. Melde dich damit an oder schreib uns über den Support.',
      },
      unconfirmed: {
        title: 'Kauf noch nicht bestätigt',
        message: 'Kaufe nicht erneut. Tippe auf „Käufe wiederherstellen“, sobald du eine Verbindung hast.',
      },
    },
  },
};
