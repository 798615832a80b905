const DEV_FILE_PATTERN =
  /^(dev|tests|bench)\/|__tests__|node_modules\/(cities\.json|@geo-maps|smtp-server|maplibre-gl|react-native-web)\//;

/** Returns those of `files`, given relative to the project root, that hold fakes, test logins or sample data. */
export function findDevFiles(files: string[]): string[] {
  return files.filter(file => DEV_FILE_PATTERN.test(file));
}
