// A build with no signing certificate.
export const isEnabled = false;
export const isEmbeddedLaunch = true;
