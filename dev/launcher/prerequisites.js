import which from 'which';

const ADVICE = {
  java: 'Java is missing: the Firestore emulator needs Java 17 or newer on the PATH.',
  firebase: 'The Firebase CLI is missing: npm install --global firebase-tools@14',
};

const findProgram = (name) => which.sync(name, { nothrow: true });

export function checkPrerequisites() {
  const missing = Object.keys(ADVICE).find((command) => !findProgram(command));
  if (missing) throw new Error(ADVICE[missing]);
}

export function findChromium() {
  const names = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const path = names.map(findProgram).find(Boolean);
  if (!path) throw new Error('Chromium is missing: put it on the PATH, or set CHROMIUM_PATH.');
  return path;
}
