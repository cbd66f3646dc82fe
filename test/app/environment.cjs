const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.timers.push(timer);
      return timer;
    };
  }

  handleTestEvent(event) {
    // jest-expo's setup file replaces fetch with a stub that sends no request.
    if (event.name === 'setup') this.global.fetch = fetch;
  }

  async teardown() {
    // RTK Query's 60-second cache eviction timers would keep the process alive. A request that
    // settles after the last test starts one too, so later timers are dropped.
    this.timers.forEach(clearTimeout);
    this.global.setTimeout = () => undefined;
    await super.teardown();
  }
};
