export function createFakeImageSource() {
  return {};
}
