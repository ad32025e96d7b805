import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function collectInvalidNodes(node: SgNode): SgNode[] {
  // The parser recovers from a missing token by inserting an empty leaf instead of an ERROR node.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(collectInvalidNodes);
}

/** Checks the grammar only: types, names and imports need a compiler. */
export function findSyntaxErrors(language: 'kotlin' | 'swift', source: string): string[] {
  return collectInvalidNodes(parse(language, source).root()).map(
    (node) => `line ${node.range().start.line + 1}: ${node.kind()} ${node.text()}`,
  );
}
