// Stand-ins for the native modules that jest-expo leaves out, or leaves without an answer.

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-audio", () => ({
  createAudioPlayer: () => ({ play: jest.fn(), seekTo: async () => undefined }),
  setAudioModeAsync: async () => undefined,
}));
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [{ granted: true }, jest.fn(), jest.fn()],
}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `houselights://${path}`,
}));
jest.mock("expo-crypto", () => ({ randomUUID: () => jest.requireActual("node:crypto").randomUUID() }));
jest.mock("expo-network", () => ({
  useNetworkState: () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

// Jest has no require.context, so the same files are listed by expo-router's own test helper.
jest.mock("~/routes", () => ({
  routes: jest.requireActual("expo-router/testing-library").getMockContext("./src/app"),
}));

// No network: `launch.tsx` plays the server's part.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("socket.io-client", () => ({ io: jest.fn() }));
jest.mock("axios", () => ({ create: jest.fn(), isAxiosError: () => true }));
