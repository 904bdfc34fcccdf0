import { strFromU8, unzipSync } from 'fflate';

/** A cell that is merged down several rows. All three count from 0. */
export interface MergedColumn {
  column: number;
  top: number;
  bottom: number;
}

function attributeOf(tag: string, name: string): string {
  return new RegExp(`[\\s:]${name}=["']([^"']*)`).exec(tag)?.[1] ?? '';
}

function columnOf(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** For each sheet in order. The workbook reader gives a merged value to its first cell alone. */
export function readMergedColumns(workbook: Uint8Array): MergedColumn[][] {
  const parts = unzipSync(workbook, { filter: ({ name }) => /workbook|worksheets/.test(name) });
  const tagsIn = (path: string, name: string): string[] =>
    strFromU8(parts[path] ?? new Uint8Array()).match(new RegExp(`<(\\w+:)?${name}\\s[^>]*`, 'g')) ??
    [];
  const links = tagsIn('xl/_rels/workbook.xml.rels', 'Relationship');

  return tagsIn('xl/workbook.xml', 'sheet').map((sheet) => {
    const link = links.find((it) => attributeOf(it, 'Id') === attributeOf(sheet, 'id'));
    const path = attributeOf(link ?? '', 'Target').replace(/^(\/xl\/)?/, 'xl/');
    return tagsIn(path, 'mergeCell').map((merge) => {
      const [letters = '', top, , bottom] = attributeOf(merge, 'ref').match(/[A-Z]+|\d+/g) ?? [];
      return { column: columnOf(letters), top: Number(top) - 1, bottom: Number(bottom) - 1 };
    });
  });
}
