const EXPECTED_ERROR_PATTERNS = [
  // Chromium logs every refused or offline request; the app handles those.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /BackHandler is not supported on web/,
  /Accessing element\.ref was removed/,
];

/** Returns a list that receives the uncaught exceptions and console errors of `context`. */
function collectConsoleErrors(context) {
  const errors = [];
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    const isExpected = EXPECTED_ERROR_PATTERNS.some(pattern => pattern.test(message.text()));
    if (message.type() === 'error' && !isExpected) {
      errors.push(message.text());
    }
  });
  return errors;
}

module.exports = { collectConsoleErrors };
