/** A manual's text from pages in which "# " and "## " mark the headings. */
export function manualOf(...pages) {
  const headings = pages.flatMap((text, at) =>
    text
      .split('\n')
      .flatMap((line, paragraph) =>
        line.startsWith('#') ? { page: at + 1, paragraph, depth: line.indexOf(' ') - 1 } : [],
      ),
  );
  return { pages: pages.map((text) => text.replace(/^#+ /gm, '')), outline: [], headings };
}
