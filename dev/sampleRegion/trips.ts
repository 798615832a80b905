/** Trips on the sample region's lines, for tests, screenshots and a first try of the app. */
export const SAMPLE_TRIPS = {
  /** Passable for any usual boat: Kiel Fjord, the Holtenau lock and three high bridges. */
  kielToRendsburg: { start: { lat: 54.3385, lon: 10.159 }, end: { lat: 54.309, lon: 9.6742 } },
  /** Two locks, a lift bridge and low fixed bridges: passable for a motorboat, blocked for a mast. */
  luebeckToBerkenthin: { start: { lat: 53.905, lon: 10.718 }, end: { lat: 53.7325, lon: 10.6466 } },
  /** Unverified, because the last lock has no size. A mast needs four bridges to open. */
  rendsburgToFriedrichstadt: { start: { lat: 54.309, lon: 9.6742 }, end: { lat: 54.374, lon: 9.0826 } },
  /** The only path has a bridge of 4.1 m. */
  upTheSchwentine: { start: { lat: 54.3385, lon: 10.159 }, end: { lat: 54.3228, lon: 10.2052 } },
  /** Against a flow of 5 km/h. */
  towardGeesthachtWeir: { start: { lat: 53.428, lon: 10.302 }, end: { lat: 53.4245, lon: 10.319 } },
  /** 30 km of still water with two locks. */
  lauenburgToMoelln: { start: { lat: 53.3725, lon: 10.569 }, end: { lat: 53.61766, lon: 10.6684 } },
};
