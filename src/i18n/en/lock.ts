export const lock = {
  locked: 'Your records are locked',
  unlock: 'Unlock',
  failed: "Couldn't confirm it's you. Try again, or use your phone's passcode.",
  noPasscode: {
    title: "App lock can't protect your records",
    message:
      "This phone no longer has a passcode. Set one in your phone's settings and the lock will work again.",
    action: 'Continue',
  },
  prompt: {
    unlock: 'Unlock your records',
    enable: 'Turn on app lock',
    disable: 'Turn off app lock',
  },
  unchanged: "Couldn't confirm it's you. App lock wasn't changed.",
} as const;
