import { Platform } from 'react-native';

/** The engine writes these errors' messages from source code. Any other message can quote user data. */
const ENGINE_ERROR_TYPES = ['TypeError', 'ReferenceError', 'RangeError'];

/** Quoted text, e-mail addresses, URLs, numbers and non-ASCII text. */
const VALUE_PATTERN = /"[^"]*"|'[^']*'|\S*[@/]\S*|\d[\d.,:-]*|[^ -~]+/g;
const QUOTED_IDENTIFIER_PATTERN = /^['"][a-z_$][\w$]*['"]$/;
const SCRIPT_NAME_PATTERN = /\.(js|bundle|jsbundle|hbc)$/;

function redactMessage(type, message = '') {
  if (!ENGINE_ERROR_TYPES.includes(type)) return undefined;
  return message.replace(VALUE_PATTERN, (value) =>
    QUOTED_IDENTIFIER_PATTERN.test(value) ? value : '[redacted]',
  );
}

/** A browser gives a frame outside any script file the page's URL, which can hold an invite code. */
function isScriptFrame(frame) {
  return SCRIPT_NAME_PATTERN.test(frame.filename ?? '');
}

function redactException({ type, value, mechanism, stacktrace }) {
  return {
    type,
    value: redactMessage(type, value),
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace?.frames && { frames: stacktrace.frames.filter(isScriptFrame) },
  };
}

/** Rebuilds a Sentry event from listed fields, so whatever the SDK adds is left out by default. */
export function removePersonalData(event) {
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: { platform: Platform.OS },
    exception: { values: event.exception?.values.map(redactException) },
  };
}
