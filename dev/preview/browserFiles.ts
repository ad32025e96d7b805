import { decodeUtf8 } from '../../src/domain/decodeUtf8';
import type { Files, PickedFile } from '../../src/services/types';

function downloadFile(content: string, fileName: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

function printHtml(html: string): void {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

async function pickTextFile(maxByteCount: number): Promise<PickedFile> {
  const input = document.createElement('input');
  input.type = 'file';
  const file = await new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
  if (!file) return { status: 'cancelled' };
  return file.size > maxByteCount
    ? { status: 'tooLarge' }
    : { status: 'picked', text: decodeUtf8(new Uint8Array(await file.arrayBuffer())) };
}

/** Adds the browser's print dialog, downloads and file chooser to the fake's behaviour. */
export function createBrowserFiles(fakeFiles: Files): Files {
  return {
    ...fakeFiles,
    async sharePdf(html, fileName) {
      await fakeFiles.sharePdf(html, fileName);
      printHtml(html);
    },
    async shareJson(text, fileName) {
      await fakeFiles.shareJson(text, fileName);
      downloadFile(text, fileName, 'application/json');
    },
    pickTextFile,
  };
}
