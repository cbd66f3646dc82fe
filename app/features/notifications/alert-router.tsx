export function AlertRouter(): null {
  return null;
}
