import { writeFile } from 'node:fs/promises';
import { format } from 'prettier';
import { createOpenApiDocument } from './openApiDocument.js';

const OPENAPI_FILE_URL = new URL('../openapi.json', import.meta.url);

const json = JSON.stringify(createOpenApiDocument(), null, 2);
await writeFile(OPENAPI_FILE_URL, await format(json, { parser: 'json', printWidth: 100 }));
