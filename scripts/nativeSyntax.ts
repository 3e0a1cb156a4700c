import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  // The parser recovers from a missing token by inserting a node of zero width.
  const isMissingToken = !node.isNamed() && start.index === end.index;
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

/** Returns the 1-based line number of each syntax error. Does not check names or types. */
export function findSyntaxErrorLines(language: 'kotlin' | 'swift', sourceText: string): number[] {
  const errorNodes = findErrorNodes(parse(language, sourceText).root());
  return errorNodes.map((node) => node.range().start.line + 1);
}
