export type DocumentSource = object;
