/** A statement's figures in the order of its sum, as the console and the export head them. */
export const STATEMENT_FIGURES = [
  { name: 'opening', label: 'Opening' },
  { name: 'basePay', label: 'Base pay' },
  { name: 'incentives', label: 'Incentives' },
  { name: 'adjustments', label: 'Adjustments' },
  { name: 'payouts', label: 'Payouts' },
  { name: 'refunds', label: 'Refunds' },
  { name: 'closing', label: 'Closing' },
] as const;
