import fs from 'node:fs';
import { createRequire } from 'node:module';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import { serveTasks } from '../background/serveTasks';

const FAMILIES = {
  'ibm-plex-sans-arabic': 'IBMPlexSansArabic',
  'noto-sans-bengali': 'NotoSansBengali',
  'noto-sans-devanagari': 'NotoSansDevanagari',
};

const { resolve } = createRequire(import.meta.url);
const fontBlobs = Object.entries(FAMILIES).flatMap(([name, family]) =>
  ['400Regular', '700Bold'].map((weight) =>
    fs.readFileSync(resolve(`@expo-google-fonts/${name}/${weight}/${family}_${weight}.ttf`)),
  ),
);
const compiler = NodeCompiler.create({ fontArgs: [{ fontBlobs }] });

function typeset(template: string, data: string): Uint8Array {
  try {
    // Structure tags multiply a long file's size and the memory that it takes.
    return compiler.pdf({ mainFileContent: template, inputs: { data } }, { pdfTags: false });
  } finally {
    // Typst otherwise keeps the layout of every page it has set.
    compiler.evictCache(0);
  }
}

const tasks = { typeset };
export type PdfTasks = typeof tasks;

serveTasks(tasks);
