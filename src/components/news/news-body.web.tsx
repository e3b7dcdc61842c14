import type { MouseEvent, ReactElement } from 'react';

import { openLink } from '@/stores/device-actions';
import { buildNewsBodyCss, NEWS_BODY_CLASS } from '@domain/news/body-style';

const BODY_CSS = `${buildNewsBodyCss((token) => `rgb(var(--${token}))`)}
.${NEWS_BODY_CLASS} :is(h2,h3,strong,th,caption){font-family:Inter-SemiBold,system-ui,sans-serif;font-synthesis:style}`;

function handleClick(event: MouseEvent): void {
  const link = event.target instanceof Element ? event.target.closest('a') : null;
  if (!link) return;
  event.preventDefault();
  openLink(link.href);
}

/** The server has sanitised `bodyHtml`, and the page's content security policy also forbids inline scripts. */
export function NewsBody({ bodyHtml }: { bodyHtml: string }): ReactElement {
  return (
    <>
      <style href={NEWS_BODY_CLASS} precedence="default">
        {BODY_CSS}
      </style>
      <div
        className={`${NEWS_BODY_CLASS} font-regular`}
        onClick={handleClick}
        dangerouslySetInnerHTML={{ __html: bodyHtml }}
      />
    </>
  );
}
