/** Gathers what should never happen on a page, whatever a test has broken on purpose. */
export function watchForProblems(page, baseURL) {
  const problems = [];

  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));

  page.on('console', (message) => {
    // Chromium logs every refused or failed call, which the app is expected to handle.
    const isFailedCall =
      message.text().startsWith('Failed to load resource') &&
      (message.location().url.includes('/server/') || message.text().includes('net::'));
    if (message.type() === 'error' && !isFailedCall) problems.push(message.text());
  });

  page.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`A call to ${url}`);
  });

  // A staged failure never reaches the functions, so it carries no server time.
  page.on('response', (response) => {
    if (response.status() === 500 && response.headers()['x-server-time']) {
      problems.push(`The backend failed on ${response.url()}`);
    }
  });

  return problems;
}
