import which from 'which';

/** How the browser tests and the benchmark launch Chromium: `CHROMIUM`, or the one on PATH. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM ?? which.sync('chromium'),
  args: ['--disable-quic'],
};

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };
