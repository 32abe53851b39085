export function AccountTools() {
  return null;
}
