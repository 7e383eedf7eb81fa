// Greedy, so that a quote inside the quoted value does not end the match.
const QUOTED_TEXT_PATTERN = /".*"|`.*`|\B'.*'/gs;
// An email address, URL, path, id, phone number or position.
const IDENTIFIER_PATTERN = /[@/\d]|\w{28}/;
const REDACTED_TEXT = '[redacted]';

function redactText(text) {
  return text
    ?.replace(QUOTED_TEXT_PATTERN, REDACTED_TEXT)
    .replace(/\S+/g, word =>
      IDENTIFIER_PATTERN.test(word) ? REDACTED_TEXT : word,
    );
}

function scrubException(exception, originalException) {
  // The message of an OperationError can hold any record's fields; its reason is a fixed name.
  const value =
    exception.type === 'OperationError'
      ? originalException?.details?.reason
      : redactText(exception.value);
  return { ...exception, value };
}

/** Sentry's `beforeSend`. Keeps stacks, tags and the phone model, and removes personal data. */
export function scrubCrashEvent(event, { originalException }) {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values.map(exception =>
        scrubException(exception, originalException),
      ),
    },
    contexts: {
      ...event.contexts,
      // A phone is often named after its owner.
      device: { ...event.contexts?.device, name: undefined },
    },
  };
}
