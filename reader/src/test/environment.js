import { createRequire } from 'node:module';
import { runInContext } from 'node:vm';
import { TestEnvironment } from 'jest-environment-node';

/** Lets the reader's tests run OCR. */
export default class PixelEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // Its native part loads once per process, and one process runs many test files.
    this.global.onnxruntime = createRequire(import.meta.url)('onnxruntime-node');
    // ONNX Runtime answers with Node's own arrays, and rejects them if the sandbox has others.
    this.global.Float32Array = Float32Array;
    // Looking a global up in the sandbox is slow enough to dominate a loop over pixels.
    runInContext('const { Math } = globalThis;', this.context);
  }
}
