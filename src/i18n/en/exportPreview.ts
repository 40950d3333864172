export const exportPreview = {} as const;
