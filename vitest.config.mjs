import { defineConfig } from 'vitest/config';

const project = (name, include, timeout) => ({
  test: { name, include, testTimeout: timeout, hookTimeout: timeout },
});

export default defineConfig({
  test: {
    projects: [
      project('unit', ['test/unit/**/*.test.ts', 'test/contract/node.test.ts'], 60_000),
      project('interop', ['test/interop/*.test.ts'], 600_000),
      project('native', ['test/native/*.test.ts'], 300_000),
      project('bundles', ['test/bundles/*.test.ts'], 600_000),
      project('corpus', ['test/corpus/*.test.ts'], 60_000),
    ],
  },
});
