// How much a step of an import or an export handles.
export const CELLS_PER_STEP = 64 * 1024;
export const RECORDS_PER_STEP = 256;
