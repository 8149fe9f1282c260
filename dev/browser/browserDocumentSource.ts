import type { DocumentSource } from '../../src/services/documentSource';

export const browserDocumentSource: DocumentSource = {};
