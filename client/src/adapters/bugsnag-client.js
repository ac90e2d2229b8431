import { NETWORK_ERROR_CODE } from '~/api/api-error';

const REDACTED = '[REDACTED]';

/** URLs, email addresses, tokens, coordinates, sign-in and invite codes, and quoted phrases such as names. */
const PERSONAL_TEXT_PATTERN =
  /\S+:\/\/\S+|\S+@\S+|eyJ[\w.-]+|-?\d+\.\d{3,}|\b\d{6,}\b|\b[A-Z\d]{8}\b|"[^"]*"/g;

/** Leaves the error, its stack, the app's version and the device's model. */
function removePersonalData(event) {
  // Bugsnag fills in the sender's IP address for either value that is missing.
  event.setUser(REDACTED);
  event.request = { clientIp: REDACTED };
  delete event.device.id;
  // A browser's default context is the page's path, which can hold an invite code.
  event.context = undefined;
  // Metadata holds the whole of a thrown value that is not an Error.
  Object.keys(event.toJSON().metaData).forEach((section) => event.clearMetadata(section));
  for (const error of event.errors) {
    error.errorMessage = error.errorMessage.replace(PERSONAL_TEXT_PATTERN, REDACTED);
    // For code without a file, a browser names the page's URL.
    error.stacktrace = error.stacktrace.filter(({ file }) => !/\/invite|[?&]code=/.test(file));
  }
}

/** Starts `Bugsnag`, which is either platform's notifier, and returns its client. */
export function startBugsnagClient(Bugsnag, options) {
  const client = Bugsnag.start({
    ...options,
    // Breadcrumbs hold URLs and the text of buttons, and sessions identify the device.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    autoTrackSessions: false,
  });
  // The `onError` option would run before the plugins that add the URL and the user.
  client.addOnError(removePersonalData);
  return client;
}

/** Reports `error` from `operation` to `client`, or to the console when `client` is null. */
export function notifyClient(client, operation, error) {
  if (error?.code === NETWORK_ERROR_CODE) return;
  if (client)
    client.notify(error, (event) => {
      event.context = operation;
    });
  else console.warn(`${operation} failed:`, error);
}
