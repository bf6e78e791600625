import {darkPalette, lightPalette, type Palette} from '@cartpenny/domain';
import Mustache from 'mustache';

function declareColors(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>{{title}} · Cartpenny</title>
<style>
  :root { color-scheme: light dark; ${declareColors(lightPalette)} }
  @media (prefers-color-scheme: dark) { :root { ${declareColors(darkPalette)} } }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
  header { padding: 16px; background: var(--primaryFill); color: var(--onFill); font-size: 18px; font-weight: bold; }
  main { width: calc(100% - 20px); max-width: 440px; margin: 24px auto; padding: 20px; overflow-wrap: anywhere;
    background: var(--card); border: 1px solid var(--border); border-radius: 10px; }
  h1 { margin-top: 0; font-size: 20px; }
  a { color: var(--link); }
  label { font-weight: bold; }
  input, button, .button { display: block; width: 100%; margin: 4px 0 16px; padding: 12px; border-radius: 8px; font: inherit; }
  input { background: var(--input); color: inherit; border: 1px solid var(--secondaryText); }
  button, .button { background: var(--primaryFill); color: var(--onFill); border: 0; cursor: pointer;
    font-weight: bold; text-align: center; text-decoration: none; }
  .destructive { background: var(--errorFill); }
  .secondary { color: var(--secondaryText); font-size: 14px; }
  .error { color: var(--error); }
</style>
</head>
<body>
<header>Cartpenny</header>
<main><h1>{{title}}</h1>{{>content}}</main>
</body>
</html>`;

/** Renders a public web page from a Mustache template, which escapes every `{{value}}` of `view`. */
export function renderPage(
  contentTemplate: string,
  view: {title: string} & Record<string, unknown>,
): string {
  return Mustache.render(LAYOUT_TEMPLATE, view, {content: contentTemplate});
}
