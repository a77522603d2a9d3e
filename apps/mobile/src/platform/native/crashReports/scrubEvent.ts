import type { ErrorEvent, Exception } from '@sentry/core';
import { Platform } from 'react-native';

// The JavaScript engine words these messages from identifiers in the code. Any other message can
// quote a search or a review, which no pattern can recognize.
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError', 'RangeError'];

// A library can throw one of those types too, with an argument in the message.
const PERSONAL_DATA_PATTERNS = [
  /\S+:\/\/.*/g, // a URL, whose query can continue after a space
  /\?\w+=.*/g, // the query of a relative URL
  /\S+@\S+/g, // an email address
  /\d+[.,]\d+/g, // a coordinate
];

const REDACTED = '[redacted]';

function scrubMessage({ type = '', value = '' }: Exception): string {
  if (!ENGINE_ERROR_TYPES.includes(type)) {
    return REDACTED;
  }

  return PERSONAL_DATA_PATTERNS.reduce((text, pattern) => text.replace(pattern, REDACTED), value);
}

function scrubException(exception: Exception): Exception {
  // The stack parser can mistake a line of the message for a frame. Such a frame has no column.
  const frames = exception.stacktrace?.frames?.filter((frame) => frame.colno !== undefined);

  return {
    type: exception.type,
    value: scrubMessage(exception),
    mechanism: exception.mechanism,
    stacktrace: { frames },
  };
}

/** Copies only the fields that locate a bug, so that a new SDK field cannot leak by default. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
