import type { terms as english } from '../en/terms';
import type { Translation } from '../Translation';

export const terms: Translation<typeof english> = {
  terms: {
    title: 'Nutzungsbedingungen',
    credits: 'Datenquellen und Bedingungen Dritter',
    sections: {
      service: {
        title: 'Was Keelway ist',
        text: 'Keelway hilft in der Sportschifffahrt, Routen auf Binnen-, Küsten- und offenen Gewässern zu planen und zu fahren. Mit der Nutzung der App akzeptierst du diese Bedingungen.',
      },
      safety: {
        title: 'Nur ein ergänzendes Hilfsmittel',
        text: 'Keelway ersetzt weder amtliche Karten noch Schifffahrtsnachrichten, Schilder oder den Ausguck. Höhen, Tiefen, Strömungen, Betriebszeiten, Wetter und Schiffspositionen können fehlen, veraltet oder falsch sein und ändern sich mit dem Wasserstand. Wer das Boot führt, trägt allein die Verantwortung für Boot, Crew und die eingegebenen Maße. Beachte die Nutzungshinweise im Menü.',
      },
      account: {
        title: 'Dein Konto',
        text: 'Ansehen und planen kannst du ohne Konto. Um Boote und Routen zu speichern, registriere dich mit deiner eigenen E-Mail-Adresse und behalte Passwort und Codes für dich. Du kannst dein Konto jederzeit im Menü löschen.',
      },
      premium: {
        title: 'Gratis-Nutzung und Premium',
        text: 'Keelway ist gratis nutzbar. Premium ist ein optionales Abo für 1, 3 oder 12 Monate, das dein App-Store zum vor dem Kauf angezeigten Preis abrechnet. Es verlängert sich um dieselbe Laufzeit, bis du es im Store kündigst; Erstattungen wickelt der Store ab. Ein Kauf gilt für ein Konto. Endet Premium, bleiben deine gespeicherten Routen lesbar.',
      },
      fairUse: {
        title: 'Faire Nutzung',
        text: 'Nutze Keelway für deine eigenen Fahrten. Überlaste den Dienst nicht, umgehe seine Grenzen nicht und lies seine Daten nicht automatisiert aus. Andernfalls können wir dein Konto sperren.',
      },
      privacy: {
        title: 'Deine Daten',
        text: 'Wir speichern deine E-Mail-Adresse, optional deinen Namen, Einstellungen, Boote, gespeicherte Routen, den Abo-Status und Support-Nachrichten bei Google Firebase. Positionen gehen an unseren Server, um eine Anfrage wie eine Route oder das Wetter zu beantworten, und bleiben nur als Teil einer gespeicherten Route in deinem Konto. Absturzberichte gehen ohne deine E-Mail-Adresse an Sentry. Mit dem Löschen deines Kontos werden seine Daten entfernt.',
      },
      google: {
        title: 'Google Maps',
        text: 'Keelway enthält Funktionen und Inhalte von Google Maps. Für ihre Nutzung gelten die aktuellen Zusätzlichen Nutzungsbedingungen für Google Maps/Google Earth und die Datenschutzerklärung von Google, beide unten verlinkt. Die Google-Grundkarte ist keine Seekarte.',
      },
      liability: {
        title: 'Haftung',
        text: 'Wir garantieren nicht, dass Keelway jederzeit verfügbar ist oder dass seine Daten vollständig und richtig sind. Soweit gesetzlich zulässig, haften wir nicht für Schäden, die aus dem Vertrauen darauf entstehen. Die Haftung für Vorsatz, grobe Fahrlässigkeit, Leben, Körper und Gesundheit sowie deine Verbraucherrechte bleiben unberührt.',
      },
      changes: {
        title: 'Änderungen und Kontakt',
        text: 'Wir können diese Bedingungen mit einer neuen Version der App ändern; der aktuelle Text steht immer hier. Du erreichst uns jederzeit über den Support im Menü.',
      },
    },
    links: {
      googleTerms: {
        title: 'Bedingungen für Google Maps',
        subtitle: 'Grundkarte',
      },
      googlePrivacy: {
        title: 'Datenschutzerklärung von Google',
        subtitle: 'Grundkarte und Firebase',
      },
      openStreetMap: {
        title: '© OpenStreetMap-Mitwirkende',
        subtitle: 'Wasserstraßen, Bauwerke und Orte, unter der Open Database License',
      },
      openMeteo: {
        title: 'Wetterdaten von Open-Meteo.com',
        subtitle: 'Wetter und Wellen, unter CC BY 4.0',
      },
      tides: {
        title: 'Neaps-Gezeitendatenbank',
        subtitle: 'Gezeitenpegel von NOAA und TICON-4; jede Tabelle nennt ihre Quelle',
      },
      pegelonline: {
        title: 'PEGELONLINE',
        subtitle: 'Wasserstände der Wasserstraßen- und Schifffahrtsverwaltung (WSV)',
      },
      usgs: {
        title: 'U.S. Geological Survey',
        subtitle: 'Wasserstände in den USA',
      },
    },
  },
};
