/**
 * Fills pages with `sections`, each `{blocks: [{size, keepsWithNext}]}`, and gives each page as its own sections.
 * A heading comes only with a block, and again where its section runs over. We break pages ourselves because
 * the iPhone's print engine neither repeats a table's header nor keeps a row whole.
 */
export function paginate(sections, { roomOn, headingSize = () => 0 }) {
  const pages = [[]];
  let room = roomOn(0);
  for (const section of sections) {
    const heading = headingSize(section);
    let part = null;
    section.blocks.forEach((block, index) => {
      let needed = block.size + (part ? 0 : heading);
      for (let next = index; section.blocks[next].keepsWithNext; next += 1) needed += section.blocks[next + 1].size;
      if (needed > room && pages.at(-1).length > 0) {
        room = roomOn(pages.length);
        pages.push([]);
        part = null;
      }
      if (!part) {
        part = { ...section, blocks: [] };
        pages.at(-1).push(part);
        room -= heading;
      }
      part.blocks.push(block);
      room -= block.size;
    });
  }
  return pages;
}

export const inGroupsOf = (size, values) =>
  Array.from({ length: Math.ceil(values.length / size) }, (_, index) => values.slice(index * size, (index + 1) * size));
