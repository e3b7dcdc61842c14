import type { TrustedHtml } from '@domain/common/html';

const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog for a whole HTML document. Needs no connection. */
export async function printHtml(documentHtml: TrustedHtml): Promise<void> {
  // The frame stays until the next print, because mobile browsers return from print() before they have read it.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.setAttribute('aria-hidden', 'true');
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  // Some browsers print a `display: none` frame as a blank page.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = documentHtml.toString();

  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
