export const supportRefusals = {} as const;

export const supportCauses = {} as const;
