export const safety = {
  safety: {
    tagline: 'Boat routes, dock to dock',
    title: 'Before you cast off',
    introduction: 'Keelway is only a supplementary aid. You are responsible for your boat and crew.',
    lookout: { title: 'Keep a lookout', text: 'Watch the water, signs and traffic. Do not steer by the screen alone.' },
    heights: { title: 'Check heights and depths', text: 'Water levels change, and data can be wrong or missing.' },
    charts: { title: 'Carry official charts', text: 'Local rules, signals and lock keepers always come first.' },
    readInstructions: 'Read the usage instructions',
    accept: 'I understand',
  },
  usage: {
    title: 'Usage instructions',
    aid: {
      title: 'A supplementary aid',
      text: 'Keelway does not replace official charts, notices to skippers or a proper lookout.',
    },
    planningSection: 'Planning a route',
    verdictSection: 'What the verdict means',
    limitSection: 'What Keelway cannot know',
    boat: {
      title: 'Measure your boat',
      text: 'Air draft is the height from the waterline to the highest point, aerials included. Keelway adds 0.3 m (1 ft) to the air draft and to the draft.',
    },
    stops: {
      title: 'Set your stops',
      text: 'Touch and hold the map to set the start, the destination and up to 10 via points. Each must lie within 2 km of navigable water.',
    },
    duration: {
      title: 'Read the times',
      text: 'The duration uses your cruise speed, speed limits, the current and 20 minutes for each lock. Waits for bridges and operating hours come on top, and are part of the arrival time.',
    },
    passable: { title: 'Your boat fits', text: 'Every height, depth and lock in the data is known and large enough.' },
    unverified: {
      title: 'Check before you go',
      text: 'Nothing known stops you, but some values are missing. Unknown does not mean safe.',
    },
    blocked: { title: 'Blocked', text: 'There is no way through for this boat. The route shows where it fails.' },
    heights: {
      title: 'Today’s water level',
      text: 'Heights and depths are charted values. Floods and tides change them, so read the gauge at the bridge.',
    },
    openWater: {
      title: 'Depth on open water',
      text: 'At sea and on lakes the route keeps clear of land and mapped hazards, but depth, tidal streams and traffic lanes are not checked.',
    },
    underway: {
      title: 'Other traffic',
      text: 'AIS positions are late and incomplete, and a phone’s GPS can fail. Never use them to avoid a collision.',
    },
  },
} as const;
