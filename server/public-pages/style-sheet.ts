import { type Palette, palettes, type Tone } from '@domain/common/palette';

const TONES: Tone[] = ['neutral', 'urgent', 'warning', 'info', 'good', 'violet'];

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([token, color]) => `--${token}:${color}`)
    .join(';');
}

export const STYLE_SHEET = `
:root{color-scheme:light dark;${declareColors(palettes.light)}}
@media screen and (prefers-color-scheme:dark){:root{${declareColors(palettes.dark)}}}
${TONES.map((tone) => `.${tone}{--fill:var(--${tone});--tint:var(--${tone}-tint);--ink:var(--${tone}-ink)}`).join('')}
*{box-sizing:border-box;margin:0}
body{background:var(--page);color:var(--body);font:1rem/1.5 Inter,system-ui,sans-serif;overflow-wrap:anywhere}
h1,h2,h3,b{color:var(--title);font-weight:600;line-height:1.3}
h1{font-size:1.625rem;letter-spacing:-.02em}
h2{font-size:1.25rem;letter-spacing:-.01em}
h3,b{font-size:1.0625rem}
a{color:inherit}
small{display:block;font-size:.875rem}
:focus-visible{outline:3px solid var(--info-ink);outline-offset:-3px;box-shadow:inset 0 0 0 5px var(--card)}
svg{flex:none;width:20px;height:20px}
img{width:100%;border-radius:12px;aspect-ratio:auto 16/9;background:var(--neutral-tint)}
.column{max-width:760px;margin:auto;padding:16px}
main,section,.stack{display:flex;flex-direction:column;gap:12px}
main{gap:24px}
.inline{display:flex;flex-wrap:wrap;align-items:center;gap:8px}
.grow{flex:1 1 8rem;min-width:0}
.wide{flex-basis:12rem}
.actions{width:100%}
.actions>*{flex:1 1 14rem}
.grow>*+*{margin-top:4px}
.meta{color:var(--meta);font-size:.875rem}
.large{font-size:1.125rem}

header{background:var(--hero);color:var(--on-hero-muted);border-bottom:4px solid var(--brass)}
header h1,header b{color:var(--on-hero)}
header .row{padding:4px 0}
.badge{display:grid;place-items:center;width:48px;height:48px;border-radius:12px;background:var(--brass);color:var(--scrim);font-size:22px;font-weight:600}
header nav{display:flex;gap:8px;margin:12px -16px 0;padding:0 16px;overflow-x:auto}
header .button{flex:none;border-radius:24px;background:var(--hero-raised);color:var(--on-hero);font-size:.875rem}
footer{border-top:1px solid var(--divider);margin-top:16px}

.card{background:var(--card);border:1px solid var(--divider);border-radius:8px;overflow:hidden}
.row{display:flex;flex-wrap:wrap;align-items:center;gap:12px;padding:14px 16px;text-decoration:none}
.row.top{align-items:flex-start}
.row+.row{border-top:1px solid var(--divider)}
.card a.row:hover{background:var(--hover)}
.row>svg{color:var(--meta)}
.tile{display:grid;place-items:center;flex:none;width:40px;height:40px;border-radius:8px;background:var(--tint);color:var(--ink)}
.date{flex:none;width:56px;border-radius:12px;overflow:hidden;background:var(--tint);color:var(--ink);font-size:24px;font-weight:600;line-height:38px;text-align:center}
.date small{display:block;background:var(--fill);color:var(--on-fill);font-size:12px;line-height:22px;letter-spacing:1px;text-transform:uppercase}
.pill{display:inline-flex;align-items:center;gap:4px;padding:2px 8px;border-radius:6px;background:var(--fill);color:var(--on-fill);font-size:.875rem;font-weight:600}
.pill svg{width:14px;height:14px}
.button,.link{display:inline-flex;align-items:center;gap:8px;min-height:48px;font-weight:600}
.link{color:var(--info-ink);margin-right:12px}
.button{justify-content:center;padding:8px 14px;border-radius:8px;background:var(--neutral-tint);color:var(--neutral-ink);text-align:center;text-decoration:none}
.button:active,a.row:active{opacity:.7}
.button.primary{background:var(--primary);color:var(--on-primary)}
.button.urgent{background:var(--fill);color:var(--on-fill)}
.notice{display:flex;align-items:center;gap:12px;padding:14px 16px;border-radius:12px;background:var(--tint);color:var(--ink);font-weight:600}
.alert{gap:8px;padding:16px;border-left:6px solid var(--fill);border-radius:12px;background:var(--tint)}
.alert.urgent{border-color:var(--urgent-deep);background:var(--fill);color:var(--on-fill);--title:var(--on-fill)}
.alert.urgent .pill{background:var(--on-fill);color:var(--urgent-deep)}
.alert h3{font-size:1.25rem}
.row .status{margin:8px 0;padding:10px 12px;border-radius:8px;background:var(--tint)}
.empty{align-items:center;gap:16px;max-width:420px;padding-top:15vh;text-align:center}
.empty .tile{width:80px;height:80px;border-radius:24px}
.empty svg{width:40px;height:40px}
.empty svg *{stroke-width:1.5}
ol.card{padding:4px 16px 4px calc(16px + 1.6em)}
ol.card li{padding:10px 0}
ol.card li::marker{color:var(--ink);font-weight:600}
ol.urgent{background:var(--tint);border-color:var(--fill)}
`;
