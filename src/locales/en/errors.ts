export const errors = {
  network: 'Whitecap can’t be reached. Check your connection and try again.',
  invalid: 'That wasn’t accepted. Check what you entered and try again.',
  unauthorized: 'Please sign in to continue.',
  forbidden: 'Your account isn’t allowed to do that.',
  notFound: 'That isn’t available any more.',
  conflict: 'Someone changed this in the meantime. Reload and try again.',
  tooLarge: 'That is too long to send. Shorten it and try again.',
  rateLimited: 'Slow down a little, then try again.',
  server: 'Our server has a problem. Try again in a moment.',
  storage: 'Your phone couldn’t save that. Free up some storage and try again.',
  unknown: 'Something went wrong. Please try again.',
  crash: {
    title: 'That was a wipeout',
    message: 'This screen ran into a problem. Your spots and settings are safe.',
  },
  unknownLink: {
    title: 'Off the map',
    message: 'This link doesn’t lead anywhere in Whitecap. It may be out of date.',
    action: 'Go to my spots',
  },
};
