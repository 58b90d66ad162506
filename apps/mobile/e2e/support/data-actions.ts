import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';

/** Taps Export JSON on Profile and returns the download. */
export async function downloadExport(app, page) {
  const downloadEvent = page.waitForEvent('download');
  await app.tapButton('Export JSON');
  const download = await downloadEvent;
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

/** The import sheet must be open. */
export async function chooseImportFile(app, page, text) {
  const chooserEvent = page.waitForEvent('filechooser');
  await app.tapButton(/^Choose (a file|another)$/);
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'journal.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
