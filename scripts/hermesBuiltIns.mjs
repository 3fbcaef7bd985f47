/**
 * A lint rule. A built-in that Hermes lacks would pass every test in Node and Chromium and crash on the phone,
 * so shipped code may use only ES2022 and what is listed here. The list was read from the sources of Hermes
 * (260318099), React Native and Expo.
 */
const PROVIDED = [
  /^(Readonly)?Array\.(findLast|findLastIndex|toReversed|toSpliced|with)$/,
  /^(Intl|(Intl\.)?NumberFormat(\.format)?)$/,
  /^Text(De|En)coder(\.(de|en)code)?$/,
  /^URL(\.(protocol|hostname|username|password|pathname|hash|href|searchParams))?$/,
  /^URLSearchParams\.get$/,
  /^AbortController(\.(abort|signal))?$/,
  /^AbortSignal(\.(aborted|any|addEventListener|removeEventListener))?$/,
  /^(set|clear)Timeout$/,
  // Metro's.
  /^require$/,
];
const ABSENT_FROM_ES2022 = /^(SharedArrayBuffer|Atomics)\b/;

function ownerOf(declaration) {
  for (let node = declaration.parent; node; node = node.parent) if (node.name?.text) return node.name.text;
  return '';
}

export const hermesBuiltIns = {
  meta: { type: 'problem', schema: [], messages: { absent: '{{name}} is not known to exist on Hermes.' } },
  create(context) {
    const services = context.sourceCode.parserServices;

    function check(node, isMember) {
      const declarations = services.getSymbolAtLocation(node)?.declarations ?? [];
      const files = declarations.map((declaration) => declaration.getSourceFile().fileName);
      const builtIn = declarations[files.findIndex((file) => /typescript\/lib\/lib\.|@types\/node\//.test(file))];
      if (!builtIn) return;
      const name = isMember ? `${ownerOf(builtIn)}.${node.name}` : node.name;
      const isEs2022 = files.some((file) => /lib\.es(5|201\d|202[012])\.(?!intl)/.test(file));
      const exists = isEs2022 ? !ABSENT_FROM_ES2022.test(name) : PROVIDED.some((pattern) => pattern.test(name));
      if (!exists) context.report({ node, messageId: 'absent', data: { name } });
    }

    return {
      'MemberExpression[computed=false]': (node) => check(node.property, true),
      'Program:exit'(program) {
        const scope = context.sourceCode.getScope(program);
        const globals = [...scope.through, ...scope.variables.flatMap((variable) => variable.references)];
        for (const reference of globals) if (!reference.isTypeReference) check(reference.identifier, false);
      },
    };
  },
};
