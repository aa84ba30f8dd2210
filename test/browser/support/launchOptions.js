const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!chromiumPath)
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return chromiumPath;
}

module.exports = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-first-run',
    '--autoplay-policy=no-user-gesture-required',
  ],
};
