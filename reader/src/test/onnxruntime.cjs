// Stands for onnxruntime-node in tests: the real one, which environment.js has loaded.
module.exports = globalThis.onnxruntime;
