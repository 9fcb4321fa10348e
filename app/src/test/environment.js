// React Native's Jest environment, plus a door to Node outside the sandbox: the real server and a real fetch.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

const loadNatively = process.getBuiltinModule('node:module').createRequire(__filename);

module.exports = class extends ReactNativeEnvironment {
  constructor(...setting) {
    super(...setting);
    this.global.outside = {
      network: { fetch, AbortSignal, AbortController, FormData, Blob },
      /** Loads a module of the server or providers, by its path from the project's root. */
      load: (path) => loadNatively(`../../../${path}`),
    };
  }
};
