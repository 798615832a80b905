import type { signIn as english } from '../en/signIn';
import type { Translation } from '../Translation';

export const signIn: Translation<typeof english> = {
  signIn: {
    title: 'Anmelden',
    method: 'Anmeldeart',
    methods: {
      password: 'Passwort',
      code: 'Einmalcode',
    },
    steps: {
      password: {
        title: 'Willkommen an Bord',
        subtitle: 'Melde dich an, um Boote und Routen zu speichern.',
        submit: 'Anmelden',
        failure: 'Nicht angemeldet',
      },
      code: {
        title: 'Willkommen an Bord',
        subtitle: 'Wir senden dir einen Code. Ganz ohne Passwort.',
        submit: 'Code senden',
        failure: 'Code nicht gesendet',
      },
      register: {
        title: 'Konto erstellen',
        subtitle: 'Deine Boote und Routen auf all deinen Geräten.',
        submit: 'Konto anlegen',
        failure: 'Konto nicht angelegt',
      },
      reset: {
        title: 'Passwort zurücksetzen',
        subtitle: 'Wir senden dir einen Link für ein neues Passwort.',
        submit: 'Link senden',
        failure: 'Link nicht gesendet',
      },
      enterCode: {
        title: 'Sieh in dein Postfach',
        subtitle: 'Wir haben einen Code an {{email}} gesendet. Er gilt 10 Minuten.',
      },
    },
    offline: 'Zum Anmelden brauchst du eine Verbindung.',
    email: 'E-Mail',
    password: 'Passwort',
    code: '{{digitCount}}-stelliger Code',
    invalidEmail: 'Gib eine E-Mail-Adresse wie name@example.com ein.',
    missingPassword: 'Gib dein Passwort ein.',
    passwordHint: 'Mindestens {{minLength}} Zeichen',
    shortPassword: 'Verwende mindestens {{minLength}} Zeichen.',
    invalidCode: 'Gib die {{digitCount}} Ziffern aus der E-Mail ein.',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    register: 'Konto erstellen',
    forgotPassword: 'Passwort vergessen?',
    termsNote: 'Mit einem Konto akzeptierst du die Nutzungsbedingungen.',
    back: 'Zurück zur Anmeldung',
    changeEmail: 'Andere Adresse verwenden',
    resendCode: 'Neuen Code senden',
    codeResent: 'Ein neuer Code ist unterwegs',
    resetSentTitle: 'Sieh in dein Postfach',
    resetSentMessage: 'Falls es zu dieser Adresse ein Konto gibt, ist ein Link unterwegs.',
    passwordRemovedTitle: 'Dein altes Passwort gilt nicht mehr',
    passwordRemovedMessage:
      'Es stammt aus der Zeit vor der Bestätigung dieser Adresse. Lege unter Konto ein neues fest.',
    guestNote: 'Gäste sehen Karte, Orte und Wetter.',
    continueAsGuest: 'Als Gast fortfahren',
  },
  authErrors: {
    wrongCredentials: 'Die E-Mail-Adresse oder das Passwort ist falsch.',
    emailInUse: 'Zu dieser Adresse gibt es schon ein Konto. Melde dich mit dem Passwort oder einem Einmalcode an.',
    weakPassword: 'Wähle ein längeres, weniger übliches Passwort.',
    disabled: 'Dieses Konto ist gesperrt. Schreib uns über den Support.',
  },
};
