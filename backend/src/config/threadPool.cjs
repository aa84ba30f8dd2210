// sharp runs on libuv's thread pool, which has 4 threads on any machine unless this variable is set before its first
// use. The ES module loader already uses the pool, so this file is CommonJS and is loaded with --require.
const FILE_SYSTEM_THREAD_COUNT = 4;

process.env.UV_THREADPOOL_SIZE ??= require('node:os').availableParallelism() * 2 + FILE_SYSTEM_THREAD_COUNT;
