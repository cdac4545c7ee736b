export function StatusNotice() {
  return null;
}
