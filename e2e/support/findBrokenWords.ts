/** Runs in the page. Returns each visible Latin or Cyrillic word that is split across two lines. */
export function findBrokenWords() {
  const brokenWords = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    for (const match of node.data.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}]+/gu)) {
      const range = new Range();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      if (range.getClientRects().length > 1) brokenWords.push(match[0]);
    }
  }
  return brokenWords;
}
