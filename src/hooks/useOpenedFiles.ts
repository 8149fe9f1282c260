export function useOpenedFiles(): void {
  return undefined;
}
