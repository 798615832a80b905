import type { menu as english } from '../en/menu';
import type { Translation } from '../Translation';

export const menu: Translation<typeof english> = {
  menu: {
    signIn: 'Anmelden oder registrieren',
    signInNote: 'Boote und Routen speichern',
    savedRoutes: 'Gespeicherte Routen',
    moreBoats: '{{name}} und {{count}} mehr',
    nauticalUnits: '{{units}}, sm und Knoten',
    signOut: 'Abmelden',
    signOutTitle: 'Abmelden?',
    signOutConfirm: 'Auf diesem Gerät abmelden',
    signOutFailed: 'Nicht abgemeldet',
    signOutMessage:
      'Deine Boote, Routen und Downloads werden von diesem Gerät entfernt. Boote und Routen bleiben in deinem Konto.',
    deleteAccount: 'Konto löschen',
    deleteTitle: 'Dein Konto löschen?',
    deleteMessage:
      'Dein Konto, deine Boote, Routen und Support-Nachrichten werden endgültig entfernt. Das lässt sich nicht rückgängig machen.',
    deleteConfirm: 'Alles löschen',
    deleteFailed: 'Das Löschen wurde nicht abgeschlossen',
    accountDeleted: 'Dein Konto wurde gelöscht',
    subscriptionTitle: 'Ein Abo endet dadurch nicht',
    subscriptionMessage: 'Kündige es in deinem App-Store, um die Zahlungen zu beenden.',
  },
  account: {
    title: 'Konto',
    nameTitle: 'Dein Name',
    noName: 'Nicht angegeben',
    memberSince: 'An Bord seit {{date}}',
    loadFailed: 'Dein Konto konnte nicht geladen werden',
    signedOut: 'Du bist abgemeldet',
    unverifiedTitle: 'Bestätige deine E-Mail-Adresse',
    unverifiedMessage: 'Bis dahin setzt eine Anmeldung per Einmalcode dein Passwort zurück.',
    sendVerification: 'Bestätigungslink senden',
    setPassword: 'Neues Passwort per E-Mail festlegen',
    linkSent: 'Wir haben dir einen Link gesendet',
  },
  unitSettings: {
    title: 'Einheiten',
    systems: {
      metric: {
        title: 'Metrisch',
        subtitle: 'Meter, Kilometer, km/h',
      },
      imperial: {
        title: 'Imperial',
        subtitle: 'Fuß, Meilen, mph',
      },
    },
    nautical: 'Seemeilen und Knoten',
    nauticalNote: 'Für Entfernung und Geschwindigkeit',
    example: 'Beispiel',
    clearance: 'Durchfahrtshöhe',
    roundingNote: 'Zur Sicherheit werden Durchfahrtshöhen und Tiefen abgerundet, die Maße deines Boots aufgerundet.',
  },
  support: {
    title: 'Support',
    intro: 'Fragen, Kritik oder Vorschläge? Schreib uns jederzeit.',
    category: 'Kategorie',
    categories: {
      question: 'Frage',
      bug: 'Fehler',
      idea: 'Idee',
    },
    message: 'Nachricht',
    placeholders: {
      question: 'Was möchtest du wissen?',
      bug: 'Was ist passiert, und wo? Nenne bei einer falschen Höhe die Brücke.',
      idea: 'Was würde Keelway für dich besser machen?',
    },
    invalidMessage: 'Schreibe eine Nachricht mit höchstens {{maxLength}} Zeichen.',
    characterCount: '{{length}} von {{maxLength}} Zeichen',
    replyTo: 'Wir antworten an {{email}}.',
    replyEmail: 'E-Mail für unsere Antwort (optional)',
    emergencyNote: 'Dies ist kein Notdienst. Rufe im Notfall auf UKW-Kanal 16 oder wähle 112 oder 911.',
    send: 'Nachricht senden',
    sendFailed: 'Nicht gesendet. Dein Text ist noch da.',
    sentTitle: 'Danke',
    sentMessage: 'Deine Nachricht ist bei uns angekommen.',
  },
};
