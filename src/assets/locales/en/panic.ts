export const panic = {} as const;
