// metro.transformer.js removes the code that these exports do not need.
export { defaultStackParser } from '@sentry/browser';
export { createTransport } from '@sentry/core';
export {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  ReactNativeClient,
  reactNativeErrorHandlersIntegration,
  setCurrentClient,
} from '@sentry/react-native';
