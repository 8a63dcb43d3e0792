export function TestLogins() {
  return null;
}
