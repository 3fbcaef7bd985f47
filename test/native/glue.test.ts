/** The glue needs the phones' SDKs to compile, so here it is only parsed and linted, along with the cores. */
import { expect, test } from 'vitest';
import { execute, KOTLIN_MODULE, sourcesIn, SWIFT_MODULE, withKotlin, withSwift } from './hosts/toolchains';

const SWIFT = [SWIFT_MODULE, `${SWIFT_MODULE}/Core`, 'test/native/hosts/swift'].flatMap(sourcesIn);
const KOTLIN = [KOTLIN_MODULE, `${KOTLIN_MODULE}/core`, 'test/native/hosts/kotlin'].flatMap(sourcesIn);

test('all Swift parses', async () => {
  expect(await execute(withSwift('swiftc', '-frontend', '-parse', ...SWIFT))).toBe('');
});

test('swift-format finds nothing', async () => {
  expect(await execute(withSwift('swift', 'format', 'lint', '--strict', ...SWIFT))).toBe('');
});

test('ktlint parses all Kotlin and finds nothing', async () => {
  expect(await execute(withKotlin('ktlint', ...KOTLIN))).not.toContain('.kt');
});
