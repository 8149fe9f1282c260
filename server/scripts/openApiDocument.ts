import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { getHealthOperation } from '../src/health/schemas.js';

const OPERATIONS = [getHealthOperation];

export function createOpenApiDocument() {
  const generator = new OpenApiGeneratorV31(OPERATIONS.map((route) => ({ type: 'route', route })));
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Terraquill API', version: '0.1.0' },
  });
}
