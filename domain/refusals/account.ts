export const accountRefusals = {
  code_expired: [422, 'That code is no longer valid. Ask for a new one.'],
  wrong_password: [401, 'Wrong username or password.'],
} as const;

export const accountCauses = {} as const;
