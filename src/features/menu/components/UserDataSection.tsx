export function UserDataSection() {
  return null;
}
