export const terms = {
  terms: {
    title: 'Terms of service',
    credits: 'Data credits and third-party terms',
    sections: {
      service: {
        title: 'What Keelway is',
        text: 'Keelway helps recreational skippers plan and follow routes on inland, coastal and open water. By using the app you accept these terms.',
      },
      safety: {
        title: 'A supplementary aid only',
        text: 'Keelway does not replace official charts, notices to skippers, signs or a proper lookout. Heights, depths, currents, hours, weather and vessel positions can be missing, late or wrong, and they change with the water level. As the skipper you alone are responsible for your boat, your crew and the dimensions that you enter. Follow the usage instructions in the menu.',
      },
      account: {
        title: 'Your account',
        text: 'You can browse and plan without an account. To save boats and routes, register with an e-mail address that is yours, and keep your password and codes to yourself. You can delete your account in the menu at any time.',
      },
      premium: {
        title: 'Free use and Premium',
        text: 'Keelway is free to use. Premium is an optional subscription for 1, 3 or 12 months, billed by your app store at the price shown before you buy. It renews for the same term until you cancel it in the store, and the store handles refunds. One purchase serves one account. When Premium ends, your saved routes stay readable.',
      },
      fairUse: {
        title: 'Fair use',
        text: 'Use Keelway for your own trips. Do not overload the service, get round its limits, or collect its data by automated means. We may suspend an account that does.',
      },
      privacy: {
        title: 'Your data',
        text: 'We store your e-mail address, optional name, settings, boats, saved routes, subscription status and support messages with Google Firebase. Positions are sent to our server to answer a request, such as a route or the weather, and are kept in your account only as part of a route that you save. Crash reports go to Sentry without your e-mail address. Deleting your account removes its records.',
      },
      google: {
        title: 'Google Maps',
        text: 'Keelway includes Google Maps features and content. Your use of them is subject to the current Google Maps/Google Earth Additional Terms of Service and the Google Privacy Policy, both linked below. The Google base map is not a nautical chart.',
      },
      liability: {
        title: 'Liability',
        text: 'We do not guarantee that Keelway is always available or that its data is complete and correct. As far as the law allows, we are not liable for damage that results from relying on it. This does not limit liability for intent, gross negligence, death or personal injury, nor your rights as a consumer.',
      },
      changes: {
        title: 'Changes and contact',
        text: 'We may update these terms with a new version of the app; the current text is always here. You can reach us at any time under Support in the menu.',
      },
    },
    links: {
      googleTerms: {
        title: 'Google Maps terms',
        subtitle: 'Base map',
      },
      googlePrivacy: {
        title: 'Google Privacy Policy',
        subtitle: 'Base map and Firebase',
      },
      openStreetMap: {
        title: '© OpenStreetMap contributors',
        subtitle: 'Waterways, structures and places, under the Open Database License',
      },
      openMeteo: {
        title: 'Weather data by Open-Meteo.com',
        subtitle: 'Weather and waves, under CC BY 4.0',
      },
      tides: {
        title: 'Neaps tide database',
        subtitle: 'Tide stations of NOAA and TICON-4; each table names its source',
      },
      pegelonline: {
        title: 'PEGELONLINE',
        subtitle: 'Water levels from the German waterways administration (WSV)',
      },
      usgs: {
        title: 'U.S. Geological Survey',
        subtitle: 'Water levels in the United States',
      },
    },
  },
} as const;
