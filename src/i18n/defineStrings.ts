import type { Language } from '@/contract/users';

export type Translation = Record<Language, string>;

interface StringTree {
  [key: string]: Translation | StringTree;
}

export type LocalizedTree<Tree, L extends Language> = {
  [Key in keyof Tree]: Tree[Key] extends Translation ? Tree[Key][L] : LocalizedTree<Tree[Key], L>;
};

/** Keeps literal types, so that `t` checks keys and placeholders. A missing language fails. */
export function defineStrings<const Tree extends StringTree>(tree: Tree): Tree {
  return tree;
}

function isTranslation(node: Translation | StringTree): node is Translation {
  return typeof node.en === 'string';
}

export function localizeTree(tree: StringTree, language: Language): object {
  return Object.fromEntries(
    Object.entries(tree).map(([key, node]) => [
      key,
      isTranslation(node) ? node[language] : localizeTree(node, language),
    ]),
  );
}
