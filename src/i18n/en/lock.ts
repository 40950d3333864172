export const lock = {
  locked: { title: 'CiteClock', message: 'Your records are locked', action: 'Unlock' },
  noPasscode: {
    title: 'No phone passcode',
    message:
      "Anyone with this phone can open your records. Set a passcode in your phone's settings and the app lock will work again.",
    action: 'Continue',
  },
  failed: "Couldn't confirm it's you. Try again, or use your passcode.",
  prompt: {
    unlock: 'Unlock your records',
    enable: 'Turn on app lock',
    disable: 'Turn off app lock',
  },
  unchanged: "Couldn't confirm it's you. App lock wasn't changed.",
} as const;
