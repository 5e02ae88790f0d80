export function PointEditorScreen() {
  return null;
}
