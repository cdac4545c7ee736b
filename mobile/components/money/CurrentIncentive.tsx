export function CurrentIncentive(_: { compact?: boolean }) {
  return null;
}
