const PASSWORD = 'keelway-dev';

/** The accounts that every emulated backend starts with. */
export const TEST_LOGINS = {
  free: { email: 'free@example.com', password: PASSWORD },
  premium: { email: 'premium@example.com', password: PASSWORD },
  editor: { email: 'editor@example.com', password: PASSWORD },
};
