const fs = require('node:fs');
const path = require('node:path');

// The headless shell comes first, because it starts no browser interface and so needs less CPU.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    process.env.PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
  tablet: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
};

const BROWSER_OPTIONS = {
  launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  locale: 'en-US',
  viewport: VIEWPORTS.phone,
  actionTimeout: 30000,
};

module.exports = { BROWSER_OPTIONS, VIEWPORTS };
