export const photos = {
  recovered_one: 'The photo you were adding was kept.',
  recovered_other: 'The {{count}} photos you were adding were kept.',
  recoveryFailed: "Couldn't keep the photo you were adding. Please add it again.",
} as const;
