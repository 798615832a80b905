export const recovery = {
  recovery: {
    title: 'Keelway ran into a problem',
    message:
      'Your saved boats and routes are safe. If you are under way, keep a lookout and do not rely on alerts until you have restarted.',
    restart: 'Restart Keelway',
  },
} as const;
