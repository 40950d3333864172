export const documents = {
  footer: 'Self-prepared. Not legal advice. Has not been filed with any agency as of the date prepared.',
  pageNumber: 'Page {{pageNumber}} of {{pageCount}}',
  photo: {
    missing: 'This photo could not be read from the phone when this document was prepared.',
  },
} as const;
