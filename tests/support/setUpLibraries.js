require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The default of one second is too short for a full screen on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 10_000 });

// The whole app runs on real timers, so its syncs and its libraries' timers render between a test's
// steps. React would report each of those renders as a missing act(). Explicit act() still works.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// @gorhom/bottom-sheet causes these on every render, because Jest has no native views.
const SHEET_WARNINGS = /scrollable node handle id|^\[Reanimated\] (Dependencies|Reading|Writing)/;
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!SHEET_WARNINGS.test(message)) {
    printWarning(message, ...details);
  }
};
