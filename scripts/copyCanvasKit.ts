import { cpSync } from 'node:fs';

// The browser preview loads Skia's WebAssembly build as static files.
for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  cpSync(require.resolve(`canvaskit-wasm/bin/full/${fileName}`), `dev/public/${fileName}`);
}
