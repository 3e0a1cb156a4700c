import which from 'which';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
};
