export function createFakeGameDirectoryAccess() {
  return {};
}
