export function LakeConditionsScreen() {
  return null;
}
