export const citations = {} as const;
