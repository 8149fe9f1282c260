export function createFakeDocumentSource() {
  return {};
}
