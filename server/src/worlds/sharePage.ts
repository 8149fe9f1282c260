import { Eta } from 'eta';
import type { ApiError } from '../http/ApiError.js';
import type { CommunityWorld } from './worldSchema.js';

const STYLE = `
  body { margin: 0; background: #070b14; color: #eaf0fa; font: 16px/1.4 system-ui, sans-serif; }
  main { max-width: 420px; margin: 0 auto; padding: 24px 16px; overflow-wrap: anywhere; }
  h1 { margin: 16px 0 4px; font-size: 24px; line-height: 1.2; }
  p { margin: 0 0 16px; color: #93a5bf; }
  img { display: block; box-sizing: border-box; width: 100%; height: auto; max-height: 55vh;
    object-fit: contain; image-rendering: pixelated; background: #101827;
    border: 1px solid #26344d; border-radius: 16px; }
  a { display: block; margin: 24px 0 16px; padding: 16px; border: 1px solid; border-radius: 14px;
    background: #f5b3351f; color: #f5b335; font-weight: 700; letter-spacing: 1px;
    text-align: center; text-decoration: none; text-transform: uppercase; }
  a:active { background: #f5b33566; }
  code, header { font-family: ui-monospace, monospace; letter-spacing: 2px; }
  code { color: #eaf0fa; font-size: 18px; white-space: nowrap; }
  header { margin-bottom: 16px; color: #f5b335; font-size: 13px; text-transform: uppercase; }
  footer { margin-top: 32px; color: #93a5bf; font-size: 13px; }`;

/** Eta escapes each `<%= %>` value. */
const PAGE_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title><%= it.title %> · Terraquill</title>
<% if (it.world) { %>
<meta property="og:site_name" content="Terraquill">
<meta property="og:title" content="<%= it.title %>">
<meta property="og:description" content="A world by <%= it.world.creatorName %>">
<meta property="og:url" content="<%= it.world.shareUrl %>">
<meta property="og:image" content="<%= it.world.thumbUrl %>">
<% } %>
<style>${STYLE}</style>
</head>
<body>
<main>
<header>Terraquill</header>
<% if (it.world) { %>
<img src="<%= it.world.thumbUrl %>" alt="Map of <%= it.title %>" width="<%= it.world.width %>" height="<%= it.world.height %>">
<h1><bdi><%= it.title %></bdi></h1>
<p>by <bdi><%= it.world.creatorName %></bdi> · <%= it.world.width %> × <%= it.world.height %> tiles</p>
<a href="terraquill://w/<%= it.world.code %>">Open in app</a>
<p>Or choose Enter code in the app and type <code><%= it.world.code %></code></p>
<% } else { %>
<h1><%= it.title %></h1>
<p><%= it.explanation %></p>
<% } %>
<footer>Terraquill is an unofficial, fan-made world creator for WorldBox.</footer>
</main>
</body>
</html>`;

const eta = new Eta();
const pageTemplate = eta.compile(PAGE_TEMPLATE);

export function renderWorldPage(world: CommunityWorld): string {
  return eta.render(pageTemplate, { title: world.title, world });
}

export function renderErrorPage({ code, message }: ApiError): string {
  return eta.render(
    pageTemplate,
    code === 'not_found'
      ? { title: 'Code not found', explanation: 'Check the link, or ask for a new one.' }
      : { title: 'Cannot show this world', explanation: message },
  );
}
