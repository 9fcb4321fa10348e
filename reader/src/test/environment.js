import { runInContext } from 'node:vm';
import { TestEnvironment } from 'jest-environment-node';

/** For tests that run OCR. */
export default class PixelEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    // ONNX Runtime answers with Node's own arrays, and rejects them if the sandbox has others.
    this.global.Float32Array = Float32Array;
    // Looking a global up in the sandbox is slow enough to dominate a loop over pixels.
    runInContext('const { Math } = globalThis;', this.context);
  }
}
