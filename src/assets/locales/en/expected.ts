export const expected = {} as const;
