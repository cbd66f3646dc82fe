export function useStartCall(): (typedNumber: string) => void {
  return () => undefined;
}
