import fs from 'node:fs/promises';
import type { FileChooser } from '@playwright/test';
import { textOfPdf } from '../../server/src/testing/downloads';
import type { App } from './app';

/** Taps the control that opens the system's picker, and chooses files there. */
export async function chooseFiles(
  app: App,
  control: string,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(control);
  await (await chooser).setFiles(files);
}

/** Taps the control that saves a PDF, and gives the PDF's text. */
export async function savedPdfText(app: App, control: string): Promise<string> {
  const download = app.page.waitForEvent('download');
  await app.tap(control);
  return textOfPdf(await fs.readFile(await (await download).path()));
}
