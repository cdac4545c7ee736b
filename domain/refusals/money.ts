export const moneyRefusals = {
  withdrawn_today: [409, 'You can withdraw once a day. Try again tomorrow.'],
  too_many_methods: [409, 'You can keep up to 10 payout methods. Delete one first.'],
  wrong_payout_status: [409, 'The payout cannot move to that status from its present one.'],
  nothing_to_batch: [409, 'No payout is ready for a batch.'],
  incentive_ended: [409, 'This incentive has already ended.'],
  partner_erased: [409, 'This account is erased, so money can no longer reach its owner.'],
} as const;

export const moneyCauses = {
  below_minimum: 'The minimum is ₹100.',
  above_balance: 'This is more than the available balance.',
  not_a_upi_id: 'Enter a UPI ID as name@handle, such as rahim@okaxis.',
  not_an_ifsc: 'An IFSC has 4 letters, a zero, then 6 letters or digits, such as SBIN0001234.',
  not_an_account: 'An account number has 9 to 18 digits.',
  accounts_differ: 'The two account numbers differ.',
  not_a_holder_name: 'Enter the name in letters, as the bank has it.',
  not_a_reference: 'A bank reference has 12 to 22 letters and digits.',
  not_a_window: 'Enter hours such as 12:00-14:00, 19:00-22:00.',
  ends_before_start: 'The end must be after the start, and in the future.',
} as const;
