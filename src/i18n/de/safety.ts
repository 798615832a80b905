import type { safety as english } from '../en/safety';
import type { Translation } from '../Translation';

export const safety: Translation<typeof english> = {
  safety: {
    tagline: 'Bootsrouten von Steg zu Steg',
    title: 'Bevor du ablegst',
    introduction: 'Keelway ist nur ein ergänzendes Hilfsmittel. Du bist für Boot und Crew verantwortlich.',
    lookout: {
      title: 'Halte Ausschau',
      text: 'Achte auf Wasser, Zeichen und Verkehr. Steuere nie nur nach dem Bildschirm.',
    },
    heights: {
      title: 'Prüfe Höhen und Tiefen',
      text: 'Wasserstände ändern sich, und Daten können falsch sein oder fehlen.',
    },
    charts: {
      title: 'Führe amtliche Karten mit',
      text: 'Örtliche Regeln, Signale und Schleusenpersonal gehen immer vor.',
    },
    readInstructions: 'Nutzungshinweise lesen',
    accept: 'Verstanden',
  },
  usage: {
    title: 'Nutzungshinweise',
    aid: {
      title: 'Ein ergänzendes Hilfsmittel',
      text: 'Keelway ersetzt weder amtliche Karten noch Nachrichten für die Schifffahrt oder den Ausguck.',
    },
    planningSection: 'Eine Route planen',
    verdictSection: 'Was das Ergebnis bedeutet',
    limitSection: 'Was Keelway nicht wissen kann',
    boat: {
      title: 'Miss dein Boot',
      text: 'Die Höhe reicht von der Wasserlinie bis zum höchsten Punkt, Antennen eingeschlossen. Keelway rechnet bei Höhe und Tiefgang 0,3 m dazu.',
    },
    stops: {
      title: 'Setze deine Stopps',
      text: 'Halte die Karte gedrückt, um Start, Ziel und bis zu 10 Zwischenziele zu setzen. Jeder Punkt darf höchstens 2 km von befahrbarem Wasser entfernt liegen.',
    },
    duration: {
      title: 'Lies die Zeiten',
      text: 'Die Dauer berücksichtigt Reisegeschwindigkeit, Tempolimits, Strömung und 20 Minuten je Schleuse. Wartezeiten an Brücken und durch Betriebszeiten kommen dazu und stecken in der Ankunftszeit.',
    },
    passable: {
      title: 'Dein Boot passt',
      text: 'Alle Höhen, Tiefen und Schleusen in den Daten sind bekannt und reichen aus.',
    },
    unverified: {
      title: 'Vor der Fahrt prüfen',
      text: 'Nichts Bekanntes hält dich auf, aber Werte fehlen. Unbekannt heißt nicht sicher.',
    },
    blocked: { title: 'Blockiert', text: 'Für dieses Boot gibt es keinen Weg. Die Route zeigt, wo es scheitert.' },
    heights: {
      title: 'Den heutigen Wasserstand',
      text: 'Höhen und Tiefen sind Kartenwerte. Hochwasser und Gezeiten verändern sie; lies also den Pegel an der Brücke ab.',
    },
    openWater: {
      title: 'Die Tiefe auf offenem Wasser',
      text: 'Auf See und Seen meidet die Route Land und erfasste Gefahren. Tiefe, Gezeitenströme und Verkehrstrennungsgebiete werden nicht geprüft.',
    },
    underway: {
      title: 'Anderen Verkehr',
      text: 'AIS-Positionen sind verspätet und lückenhaft, und das GPS eines Telefons kann ausfallen. Nutze sie nie zur Kollisionsverhütung.',
    },
  },
};
