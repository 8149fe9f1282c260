import type { CanvasKit, CanvasKitInitOptions } from 'canvaskit-wasm';

/** Defined by canvaskit.js. */
declare function CanvasKitInit(options: CanvasKitInitOptions): Promise<CanvasKit>;

/**
 * Loads Skia's WebAssembly build from dev/public. Skia's own `LoadSkiaWeb` imports Node's `fs`,
 * which breaks the phone bundle of this entry.
 */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = '/canvaskit.js';
    script.onload = resolve;
    script.onerror = () => reject(new Error(`Could not load ${script.src}`));
    document.head.append(script);
  });
  Object.assign(globalThis, {
    CanvasKit: await CanvasKitInit({ locateFile: (name) => `/${name}` }),
  });
}
