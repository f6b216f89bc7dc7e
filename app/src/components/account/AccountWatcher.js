export function AccountWatcher() {
  return null;
}
