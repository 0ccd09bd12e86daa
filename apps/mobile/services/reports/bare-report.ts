import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';
import { Platform } from 'react-native';

const ERROR_CLASS = /^([A-Z][A-Za-z]*)?Error$/;
const FUNCTION_NAME = /^[\w$.<>]+$/;
/** The app's code on iOS, on Android and in the browser. */
const BUNDLE = /(?<=^|[ /])(main\.jsbundle|index\.android\.bundle|[\w.-]+-[0-9a-f]{32}\.js)$/;

/**
 * A new report of only what is named here: which kind of error arose where in the code. The message is left out, since
 * it can quote a ticket, a station or an address.
 */
export function bareReport(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level,
    release: event.release,
    environment: event.environment,
    tags: { os: Platform.OS },
    exception: { values: event.exception?.values?.map(bareException) },
  };
}

function bareException({ type = '', mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.flatMap(bareFrame) ?? [];
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    mechanism: { type: 'generic', handled: mechanism?.handled },
    stacktrace: frames.length > 0 ? { frames } : undefined,
  };
}

// A stack starts with the message, whose lines the SDK can take for frames. Only a place in the bundle is a real one.
function bareFrame({ filename = '', function: name = '', lineno, colno }: StackFrame): StackFrame[] {
  const bundle = BUNDLE.exec(filename)?.[0];
  if (!bundle) return [];
  return [{ filename: `app:///${bundle}`, function: FUNCTION_NAME.test(name) ? name : '?', lineno, colno }];
}
