import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  overrideConfig: { languageOptions: { parserOptions: { disallowAutomaticSingleRunInference: true } } },
});

test.each([
  ['src/core/ids.ts', 'export const a = [1].toSorted();', 'phone/hermes-built-ins'],
  ['src/core/ids.ts', "export const a = new Intl.PluralRules('ar');", 'phone/hermes-built-ins'],
  ['src/core/ids.ts', 'export const a = crypto;', 'phone/hermes-built-ins'],
  ['src/core/ids.ts', 'export const a = Buffer;', 'phone/hermes-built-ins'],
  ['src/core/ids.ts', "export { View } from 'react-native';", 'no-restricted-imports'],
  ['src/core/ids.ts', "export { Work } from '../stores/work';", 'import/no-restricted-paths'],
  ['src/stores/work.ts', "export { device } from '../phone/device';", 'import/no-restricted-paths'],
  ['src/phone/ports.ts', "export { placeAt } from '../../test/standins/nodeImageIo';", 'import/no-restricted-paths'],
])('in %s the linter stops: %s', async (filePath, code, rule) => {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  expect(messages.map(({ ruleId }) => ruleId)).toContain(rule);
});
