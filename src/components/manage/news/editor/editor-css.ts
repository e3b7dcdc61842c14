import type { Palette } from '@domain/common/palette';
import { buildNewsBodyCss } from '@domain/news/body-style';

const ROOT_FONT_SIZE = 16;
const STRONG_FONT = 'font-family:Inter-SemiBold,system-ui,sans-serif;font-weight:600;font-synthesis:style';

/** Plain CSS, because NativeWind's classes and variables do not exist in a web view. */
export function buildEditorCss(palette: Palette): string {
  return `${buildNewsBodyCss((token) => palette[token])}
.editor{display:flex;flex-direction:column;width:100%;overflow:hidden;border:1px solid ${palette.outline};
  border-radius:8px;background:${palette.card};color:${palette.title};font-family:Inter-Regular,system-ui,sans-serif}
.editor,.editor *{box-sizing:border-box}
.editor[data-invalid=true]{border-color:${palette['urgent-ink']}}
.editor :is(h2,h3,strong,th,button,.editor-label){${STRONG_FONT}}
.editor button{display:flex;align-items:center;justify-content:center;min-width:48px;min-height:48px;padding:0;
  border:0;border-radius:8px;background:none;color:inherit;font-size:1rem;cursor:pointer}
.editor button:active{opacity:.7}
@media (hover:hover){.editor button:hover{background:${palette['neutral-tint']}}}
.editor button:is([aria-pressed=true],[aria-expanded=true],[type=submit]){background:${palette.primary};
  color:${palette['on-primary']}}
.editor-toolbar,.editor-link{display:flex;flex-wrap:wrap;border-bottom:1px solid ${palette.divider};
  background:${palette.page}}
.editor-toolbar{padding:2px}
.editor-link{gap:8px;margin:0;padding:12px}
.editor-link label,.editor-link p{width:100%;margin:0;font-size:.875rem}
.editor-link p{color:${palette['urgent-ink']}}
.editor .editor-link button{padding:0 12px}
.editor-link input{width:100%;min-height:48px;margin-top:4px;padding:0 12px;border:1px solid ${palette.outline};
  border-radius:8px;background:${palette.card};color:inherit;font:inherit;font-size:1rem}
.editor-content{display:flex;flex:1 1 auto;min-height:0}
.editor .ProseMirror{width:100%;min-height:260px;max-height:60vh;padding:12px;overflow-y:auto;font-size:1rem;
  border-radius:0 0 7px 7px}
.editor :is(td,th) p{margin:0}
.editor .selectedCell{background:${palette['info-tint']}}`;
}

/** Expo copies public/ into the app for DOM components, at `EXPO_BASE_URL`. */
function buildFontFace(fontFamily: string): string {
  const url = `${process.env.EXPO_BASE_URL}fonts/${fontFamily}.woff2`;
  return `@font-face{font-family:${fontFamily};font-display:swap;src:url(${url})}`;
}

/** Makes the editor fill its web view, in Inter and at the system's text size. */
export function buildWebViewCss(fontScale: number): string {
  return `${buildFontFace('Inter-Regular')}
${buildFontFace('Inter-SemiBold')}
html{font-size:${ROOT_FONT_SIZE * fontScale}px;-webkit-text-size-adjust:none}
body{margin:0}
.editor{height:100vh}
.editor .ProseMirror{min-height:0;max-height:none;outline:none}`;
}
