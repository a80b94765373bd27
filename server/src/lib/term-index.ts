/** One occurrence of a term: `start` and `end` are offsets into the searched text. */
export type TermMatch = { groupName: string; start: number; end: number };

type Word = { text: string; key: string; prefixKey: string; start: number };

/** `casedWords[i]` is the exact spelling that word `i` needs, or "" when any case matches. */
type Term = { groupName: string; casedWords: string[] };

/** A trie over lower-case words. `prefixNodes` is keyed by a prefix's first characters. */
export type TermIndex = {
  terms: Term[];
  wordNodes: Map<string, TermIndex>;
  prefixNodes: Map<string, Map<string, TermIndex>>;
};

const MIN_PREFIX_LENGTH = 4;

// Letters and digits are separate words, so "NIS2", "NIS 2" and "NIS-2" are the same term.
const WORD_PATTERN = /[A-Za-zÀ-ÖØ-öø-ɏ]+|[0-9]+/g;

function splitWords(text: string): Word[] {
  const words: Word[] = [];
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    const key = match[0].toLowerCase();
    const prefixKey = key.slice(0, MIN_PREFIX_LENGTH);
    words.push({ text: match[0], key, prefixKey, start: match.index });
  }
  return words;
}

const MAX_CACHED_TEXT_COUNT = 8;
const wordsByText = new Map<string, Word[]>();

/** The three classifiers read the same title and summary in turn, so each is split once. */
function splitWordsCached(text: string): Word[] {
  if (wordsByText.size > MAX_CACHED_TEXT_COUNT) wordsByText.clear();
  return getOrCreate(wordsByText, text, () => splitWords(text));
}

function createNode(): TermIndex {
  return { terms: [], wordNodes: new Map(), prefixNodes: new Map() };
}

function getOrCreate<Value>(map: Map<string, Value>, key: string, create: () => Value): Value {
  const value = map.get(key) ?? create();
  map.set(key, value);
  return value;
}

function addPrefixNode(node: TermIndex, prefix: string): TermIndex {
  if (prefix.length < MIN_PREFIX_LENGTH) {
    throw new Error(`Prefix "${prefix}*" is shorter than ${MIN_PREFIX_LENGTH} characters`);
  }
  const key = prefix.slice(0, MIN_PREFIX_LENGTH);
  const nodes = getOrCreate(node.prefixNodes, key, () => new Map<string, TermIndex>());
  return getOrCreate(nodes, prefix, createNode);
}

function addTerm(index: TermIndex, groupName: string, term: string): void {
  const words = splitWords(term);
  let node = index;
  for (const { key, start } of words) {
    const isPrefix = term[start + key.length] === "*";
    node = isPrefix ? addPrefixNode(node, key) : getOrCreate(node.wordNodes, key, createNode);
  }
  const casedWords = words.map(({ text, key }) => (text === key ? "" : text));
  node.terms.push({ groupName, casedWords });
}

export function listInflections(term: string): string[] {
  if (!/[a-z]{2}$|[A-Z]{3}$/.test(term)) return [term];
  if (/[^aeiou]y$/.test(term)) return [term, `${term.slice(0, -1)}ies`];
  return [term, /(s|x|ch|sh)$/.test(term) ? `${term}es` : `${term}s`];
}

/**
 * A term matches whole words, regardless of the punctuation between them, in the singular or
 * plural. A word with a capital letter is case-sensitive, and a word that ends in `*` is a prefix.
 */
export function buildTermIndex(termsByGroup: Record<string, string[]>): TermIndex {
  const index = createNode();
  for (const [groupName, terms] of Object.entries(termsByGroup)) {
    for (const term of new Set(terms.flatMap(listInflections))) addTerm(index, groupName, term);
  }
  return index;
}

/** Returns the matches in order of `start`. The time is linear in the length of `text`. */
export function findTermMatches(index: TermIndex, text: string): TermMatch[] {
  const words = splitWordsCached(text);
  const matches: TermMatch[] = [];

  function visitChildNodes(node: TermIndex, firstIndex: number, wordIndex: number): void {
    const word = words[wordIndex];
    if (!word) return;
    const wordNode = node.wordNodes.get(word.key);
    if (wordNode) visitNode(wordNode, firstIndex, wordIndex);
    if (node.prefixNodes.size === 0) return;
    const prefixNodes = node.prefixNodes.get(word.prefixKey);
    if (!prefixNodes) return;
    for (const [prefix, prefixNode] of prefixNodes) {
      if (word.key.startsWith(prefix)) visitNode(prefixNode, firstIndex, wordIndex);
    }
  }

  function visitNode(node: TermIndex, firstIndex: number, lastIndex: number): void {
    const firstWord = words[firstIndex];
    const lastWord = words[lastIndex];
    if (!firstWord || !lastWord) return;
    for (const { groupName, casedWords } of node.terms) {
      const hasExpectedCase = casedWords.every((casedWord, offset) =>
        words[firstIndex + offset]?.text.startsWith(casedWord),
      );
      const end = lastWord.start + lastWord.text.length;
      if (hasExpectedCase) matches.push({ groupName, start: firstWord.start, end });
    }
    visitChildNodes(node, firstIndex, lastIndex + 1);
  }

  for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
    visitChildNodes(index, wordIndex, wordIndex);
  }
  return matches;
}
