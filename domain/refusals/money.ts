export const moneyRefusals = {} as const;

export const moneyCauses = {} as const;
