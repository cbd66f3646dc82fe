const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  handleTestEvent(event) {
    // jest-expo's setup file replaces fetch with a stub that sends no request.
    if (event.name === 'setup') this.global.fetch = fetch;
  }
};
