import type { DocumentSource } from '../documentSource';

export const deviceDocumentSource: DocumentSource = {};
