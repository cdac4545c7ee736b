export const supportRefusals = {
  balance_unpaid: [409, 'You still have money to be paid. Withdraw it, or wait for Monday’s payout.'],
  payout_in_progress: [409, 'A payout is on its way to you. Wait until it is paid.'],
  no_account: [404, 'This number has no account.'],
} as const;

export const supportCauses = {
  empty_message: 'Write a message or add a photo.',
  message_too_long: 'A message can have up to 2,000 characters. Send it in two parts.',
} as const;
