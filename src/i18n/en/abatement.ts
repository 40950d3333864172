export const abatement = {} as const;
