/** A test keeps it equal to `version` in package.json. */
export const APP_VERSION = '1.0.0';
